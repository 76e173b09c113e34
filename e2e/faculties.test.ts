import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { openBranch } from '../server/test/branch';
import { openPhone } from './support/phone';

const LIST = '*Year 2, second term*\n2 x Filtek Z250 A2\n3 Mani K-files 25 25mm';

test.for(LANGUAGES)(
  'a pasted list is published in 10 taps, and each student gets their faculty’s kit (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('manager', { language });
    const manager = await openPhone(branch, {
      language,
      account,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const { t, locale } = manager;
    const yearKit = t('admin.yearKit', { year: studyYearName(locale, 2) });

    await manager.tapTab(t('tabs.catalog'));
    await manager.page.evaluate((text) => navigator.clipboard.writeText(text), LIST);
    await manager.tap(t('admin.kits'));
    await manager.tap(t('admin.kitFromList'));
    await manager.tap(t('scan.paste'));
    await manager.sees(/Z250/);
    await manager.look('kit-list-review');
    await manager.tap(new RegExp(t('admin.makeKit')));
    await manager.tap(manager.control('radio', studyYearName(locale, 2)));
    await manager.tap(manager.field(t('faculty.title')));
    await manager.page.keyboard.type('Pharos');
    await manager.look('kit-from-list');
    await manager.tap(t('admin.publish'));
    await manager.sees(t('admin.saved'));
    expect(manager.taps).toBeLessThanOrEqual(10);
    const pasted = (await account.call('GET /kits', { query: { year: 2 } })).kits.at(-1)!;
    expect(pasted).toMatchObject({ faculty: 'Pharos', items: [{ qty: 2 }, { qty: 3 }] });

    const student = await openPhone(branch, {
      language,
      account: await branch.signIn('student', { language }),
    });
    await student.sees(yearKit);
    await student.seesNo(t('faculty.question'));

    await manager.tap(`${t('admin.copyKit')}: ${yearKit}`);
    await manager.field(t('faculty.title')).fill('Alexandria');
    await manager.field(t('admin.titleEn')).fill('Second term');
    await manager.field(t('admin.titleAr')).fill('');
    await manager.tap(t('admin.publish'));
    await manager.sees(manager.button(/^Second term/));
    await manager.look('kits-by-faculty');

    await student.open();
    await student.sees(t('faculty.question'));
    await student.look('faculty-question');
    await student.tap(student.control('radio', 'Pharos'));
    await student.sees(yearKit);
    await student.open();
    await student.sees(yearKit);
    await student.seesNo(t('faculty.question'));
    await student.tapTab(t('tabs.kits'));
    await student.look('faculty-kits');
    await student.tapTab(t('tabs.profile'));
    await student.tap(new RegExp(t('faculty.title')));
    await student.look('faculty-profile');
    await student.tap(student.control('radio', 'Alexandria'));
    await student.tapTab(t('tabs.home'));
    await student.sees('Second term');
    await student.seesNo(yearKit);
  },
);
