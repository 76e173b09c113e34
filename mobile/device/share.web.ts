import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  // Closing the sheet rejects too, and asks for nothing more.
  const isOffered = await navigator.share?.({ text }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
  if (isOffered) return 'offered';
  if (!(await setStringAsync(text))) throw new Error('The browser refused to copy');
  return 'copied';
}
