import type { Kit } from '../api/catalog';

interface Student {
  studyYear: number | null;
  /** Null until they have been asked, and empty if theirs is none of those named. */
  faculty?: string | null;
}

export function facultiesOf(kits: readonly Kit[]): string[] {
  return [...new Set(kits.flatMap(({ faculty }) => faculty || []))].sort();
}

export function facultiesOfYear(kits: readonly Kit[], year: number | null): string[] {
  return facultiesOf(kits.filter(({ studyYear }) => studyYear === year));
}

/** A student is asked once, and only where the answer decides between their year's kits. */
export function mustAskFaculty(kits: readonly Kit[], { studyYear, faculty = null }: Student): boolean {
  return faculty === null && facultiesOfYear(kits, studyYear).length > 1;
}

/** The kits of a student's year that are not another faculty's, the newest first. */
export function kitsThatFit(kits: readonly Kit[], { studyYear, faculty = null }: Student): Kit[] {
  return kits
    .filter(
      (kit) => kit.studyYear === studyYear && (!kit.faculty || faculty === null || kit.faculty === faculty),
    )
    .sort((a, b) => b.id - a.id);
}
