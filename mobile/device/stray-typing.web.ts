/** Tells of a character typed outside any field or dialog, early enough to give a field the focus and the key. */
export function onStrayTyping(listener: () => void): () => void {
  function onKeyDown({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent): void {
    const isCharacter = /^(\S|لإ)$/.test(key) && !ctrlKey && !metaKey && !altKey;
    const isTaken = target instanceof Element && target.closest('input, textarea, [aria-modal]');
    if (isCharacter && !isTaken) listener();
  }
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
