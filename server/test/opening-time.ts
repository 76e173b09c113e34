/** Tests start on Sunday 10 January 2027 at 09:00 in Cairo. */
export const OPENING_TIME = '2027-01-10T09:00:00+02:00';
