import { typeScale } from '../../mobile/theme';
import type { Phone } from './phone';

/** Stands in for a phone's text size setting, which grows letters and lines but no box. Lasts until a reload. */
export async function enlargeText({ page }: Phone, scale: number): Promise<void> {
  const rules = Object.entries(typeScale).map(
    ([name, [size, line]]) =>
      `.text-${name} { font-size: ${size * scale}px !important; line-height: ${line * scale}px !important }`,
  );
  rules.push(`input, textarea { font-size: ${typeScale.body[0] * scale}px !important }`);
  await page.addStyleTag({ content: rules.join('\n') });
}
