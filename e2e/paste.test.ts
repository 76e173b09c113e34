import { LANGUAGES, type Language } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { savedCartLines } from './support/ordering';
import { openPhone, type Phone } from './support/phone';

const MESSAGE = `[10/01, 20:01] Mona: *Second year list*
1. Alginate x2
2. College tweezers
3. composite A2 and A3
4. Latex gloves x5
5. ٣ علب خيط اسنان
6. Stapler
7. Lecron carver, plaster spatula
Thanks all 🙏`;

async function openWithClipboard(language: Language, text: string, path = ''): Promise<Phone> {
  const branch = await openBranch();
  const phone = await openPhone(branch, {
    language,
    path,
    account: await branch.signIn('student', { language }),
    permissions: ['clipboard-read', 'clipboard-write', 'camera'],
    viewport: { width: 390, height: 844 },
  });
  await phone.page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`);
  return phone;
}

test.for(LANGUAGES)(
  'a pasted message is reviewed and mended offline, and Undo gives its lines back (%s)',
  async (language) => {
    const phone = await openWithClipboard(language, MESSAGE, 'scan');
    const { t, page } = phone;
    const ticked = () => page.getByRole('checkbox', { checked: true }).count();
    await phone.sees(t('scan.invite'));
    await phone.look('paste');
    phone.expectFailedRequest(/ERR_INTERNET_DISCONNECTED/);
    await phone.tap(t('scan.paste'));
    await phone.sees(t('scan.needAttention', { lines: 2, all: 9 }));
    await phone.look('paste-review');
    await phone.sees(t('cart.each', { price: '' }).trim());

    const bins = page.getByRole('button', { name: new RegExp(`^${t('common.remove', { name: '' })}`) });
    const [sixth, bar] = [await bins.nth(5).boundingBox(), await phone.button(t('scan.add')).boundingBox()];
    expect(sixth!.y + sixth!.height).toBeLessThan(bar!.y - 12);
    expect(await bins.first().getAttribute('aria-label')).toContain('Latex gloves');

    await phone.tap(t('common.back'));
    await page.context().setOffline(true);
    await phone.sees(t('scan.photosNeedConnection'));
    await phone.tap(t('scan.read'));

    // The second tap would land on "Go to cart".
    await phone.button(t('scan.add')).dblclick();
    await phone.sees(t('scan.leftOver'));
    expect(await savedCartLines(phone)).toHaveLength(7);
    await phone.tap(t('common.undo'));
    await expect.poll(ticked).toBe(7);
    expect(await savedCartLines(phone)).toEqual([]);

    await phone.tap(phone.control('checkbox', t('scan.include', { name: 'Latex gloves x5' })));
    expect(await phone.button(t('scan.confirm')).isDisabled()).toBe(true);
    await phone.look('paste-size');
    await phone.tap(page.getByRole('radio').nth(2));
    await phone.tap(t('scan.confirm'));
    await phone.tap(t('common.remove', { name: 'Stapler' }));

    await phone.tap(t('scan.showSource'));
    await phone.sees(/Second year list/);
    await phone.look('paste-source');
    await phone.tap(t('common.close'));
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 2000);
    await phone.tap(phone.text(t('scan.setAside', { lines: 2 })));
    await page.mouse.wheel(0, 2000);
    await phone.look('paste-set-aside');
    await phone.tap(t('scan.bringBackLine', { name: 'Thanks all' }));
    await phone.tap(t('common.remove', { name: 'Thanks all' }));
    await phone.tap(t('scan.addMissed'));
    await phone.field(t('search.title')).fill('mortar');
    await phone.tap(
      page
        .getByRole('dialog')
        .getByRole('button', { name: /Mortar|هون|هاون/ })
        .first(),
    );

    await phone.tap(t('scan.add'));
    await phone.sees(phone.control('heading', t('cart.title')));
    expect((await savedCartLines(phone)).map((line) => line.qty)).toEqual([5, 2, 1, 1, 1, 3, 1, 1, 1]);
  },
);

test('from Home, a copied list reaches the cart within 4 taps', async () => {
  const phone = await openWithClipboard('en', MESSAGE);
  const { t } = phone;
  await phone.tap(phone.text(t('home.scanHint')));
  await phone.tap(t('scan.paste'));
  await phone.tap(t('scan.add'));
  await phone.tap(t('scan.goToCart'));
  await phone.sees(t('cart.choosePickup'));
  expect(await savedCartLines(phone)).toHaveLength(7);
  expect(phone.taps).toBeLessThanOrEqual(4);
});

test('a list past the limit is refused, and stays in the box', async () => {
  const phone = await openWithClipboard('en', 'Alginate\n'.repeat(501), 'scan');
  const { t } = phone;
  await phone.tap(t('scan.paste'));
  await phone.sees(t('scan.tooLong', { most: 500 }));
  expect(await phone.field(t('scan.text')).inputValue()).toBe('Alginate\n'.repeat(501));
});
