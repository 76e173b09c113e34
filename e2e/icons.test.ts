import { expect, test } from 'vitest';
import glyphs from '../mobile/assets/icons/glyphs.json';
import { openBranch } from '../server/test/branch';
import { openPhone } from './support/phone';

test('the cut icon font draws every icon that the app can name', async () => {
  const phone = await openPhone(await openBranch());
  await phone.sees(phone.t('account.sendCode'));

  const undrawn = await phone.page.evaluate(
    (codePoints) => {
      const [NO_ICON, SIZE] = [0xf8f0, 32];
      const picture = (codePoint: number): string => {
        const canvas = new OffscreenCanvas(SIZE, SIZE).getContext('2d')!;
        canvas.font = `${SIZE}px ionicons`;
        canvas.fillText(String.fromCodePoint(codePoint), 0, SIZE);
        return canvas.getImageData(0, 0, SIZE, SIZE).data.join();
      };
      return Object.entries(codePoints).filter(([, codePoint]) => picture(codePoint) === picture(NO_ICON));
    },
    { ...glyphs, absent: 0xf8f1 },
  );

  expect(undrawn.map(([name]) => name)).toEqual(['absent']);
});
