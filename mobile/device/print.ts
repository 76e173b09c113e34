import { printAsync } from 'expo-print';

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: Error) => {
    // iOS rejects when the user closes the dialog.
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
