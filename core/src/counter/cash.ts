import { parseAmount, type Piastres } from '../money';

const ROUND_SUMS = [10_00, 50_00, 100_00, 200_00, 500_00];
const SUGGESTIONS = 3;
const LARGEST_NOTE = 200_00;

/** Nobody hands over a note only to get it back, so this much change usually means a mistyped sum. */
export function isUnlikelyChange(change: Piastres): boolean {
  return change >= LARGEST_NOTE;
}

/** Round sums that a customer is likely to hand over for a total, smallest first. */
export function likelyPayments(total: Piastres): Piastres[] {
  const sums = new Set(ROUND_SUMS.map((step) => Math.ceil(total / step) * step));
  return [...sums].filter((sum) => sum > total && !isUnlikelyChange(sum - total)).slice(-SUGGESTIONS);
}

export function needsCashNote(total: Piastres, kept: Piastres, note: string | undefined): boolean {
  return kept !== total && !note?.trim();
}

/** The cash form as typed. Blank `handed` means exact money, and null `kept` means the total. */
export interface CashForm {
  handed: string;
  kept: string | null;
  note: string;
}

export type CashProblem = 'badHanded' | 'badKept' | 'tooLittle' | 'noteNeeded';

export function workOutCash(
  total: Piastres,
  form: CashForm,
): { kept: Piastres; change: Piastres; problem?: undefined } | { problem: CashProblem } {
  const kept = form.kept === null ? total : parseAmount(form.kept);
  if (kept === null) return { problem: 'badKept' };
  const handed = form.handed.trim() ? parseAmount(form.handed) : kept;
  if (handed === null) return { problem: 'badHanded' };
  if (handed < kept) return { problem: 'tooLittle' };
  if (needsCashNote(total, kept, form.note)) return { problem: 'noteNeeded' };
  return { kept, change: handed - kept };
}
