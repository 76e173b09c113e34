import type { Language } from '@dental/core/language';
import type { TestBranch } from '../../server/test/branch';
import { openPhone, type Phone, type PhoneOptions } from './phone';

export const DESKTOP: PhoneOptions = { viewport: { width: 1280, height: 800 } };

export async function openCatalogTab(
  branch: TestBranch,
  language: Language = 'en',
  options?: PhoneOptions,
): Promise<Phone> {
  const account = await branch.signIn('manager', { language });
  return openPhone(branch, { language, account, path: 'catalog', ...options });
}

export async function chooseFile(phone: Phone, button: string, name: string, buffer: Buffer): Promise<void> {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'application/octet-stream';
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

export async function pickProduct(phone: Phone, query: string, name: string): Promise<void> {
  await phone.field(phone.t('search.title')).fill(query);
  await phone.tap(phone.page.getByRole('dialog').getByText(name).first());
}

/** A workbook is read and written in a process of its own, which is slow to start on a busy machine. */
export const WORKBOOK_WAIT = { timeout: 120_000 };
