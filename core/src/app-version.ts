export const APP_VERSION_HEADER = 'app-version';
export const VERSION_FORM = /^(\d{1,2})\.(\d{1,2})\.(\d{1,2})$/;

/** A number that grows with each release: 1.2.3 is 10203. NaN for what is no version. */
export function versionNumber(version: string): number {
  const [, major, minor, patch] = VERSION_FORM.exec(version) ?? [];
  return Number(major) * 10_000 + Number(minor) * 100 + Number(patch);
}
