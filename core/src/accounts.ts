export const CUSTOMER_ROLES = ['student', 'dentist'] as const;
export const STAFF_ROLES = ['staff', 'manager'] as const;
export const ROLES = [...CUSTOMER_ROLES, ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const INTERN_YEAR = 6;
export const STUDY_YEARS = [1, 2, 3, 4, 5, INTERN_YEAR] as const;
export const MAX_NAME_LENGTH = 80;
export const SIGN_IN_CODE_LENGTH = 6;
/** A code that the server's own command issues. */
export const ISSUED_CODE_LENGTH = 12;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_WAIT_SECONDS = 30;
export const DAYS_UNTIL_PURGE = 30;

export function isStaff(role: Role): boolean {
  return role === 'staff' || role === 'manager';
}
