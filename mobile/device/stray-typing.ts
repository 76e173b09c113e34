/** A phone tells an app of no keys outside a text field. */
export function onStrayTyping(_listener: () => void): () => void {
  return () => undefined;
}
