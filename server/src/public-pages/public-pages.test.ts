import { PUBLIC_PAGES } from '@dental/core/public-pages';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';

test.for(PUBLIC_PAGES)(
  'anyone can read /%s in either language, with the branch’s name as text',
  async (page) => {
    const branch = await openBranch();
    const manager = await branch.signIn('manager');
    await manager.call('PUT /admin/branch', { body: { nameEn: 'Smile <b> & Co', nameAr: 'فرع الابتسامة' } });
    const read = async (query, language) =>
      (await fetch(`${branch.url}/${page}${query}`, { headers: { 'accept-language': language } })).text();

    expect(await read('?lang=en', 'ar')).toContain('<p>Smile &#60;b&#62; &#38; Co</p>');
    expect(await read('?lang=ar', 'en')).toMatch(/lang="ar" dir="rtl".*فرع الابتسامة/s);
    expect(await read('?lang=fr', 'ar-EG')).toContain('dir="rtl"');
  },
);
