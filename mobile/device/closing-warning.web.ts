/** Has the browser ask before the page is closed or reloaded, until the returned function is called. */
export function warnBeforeClosing(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
