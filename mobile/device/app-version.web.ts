/** From the built page, since Metro's cache can keep an earlier release's config in a web bundle. */
export function appVersion(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name=app-version]')?.content;
}
