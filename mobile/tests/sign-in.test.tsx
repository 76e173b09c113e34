import { studyYearName } from '@/i18n/study-year';
import { codeSentTo, locale, newAddress, openApp, sees, t, tap, type } from './support/app';

test('a new student signs in, gives a name and year, and reaches Home', async () => {
  const address = newAddress();
  await openApp();
  await type(t('account.identifier'), address);
  await tap(t('account.sendCode'));
  await type(t('account.code'), await codeSentTo(address));
  await type(t('account.name'), 'Test student');
  await tap(studyYearName(locale, 2), 'radio');
  await tap(t('account.continue'));

  await sees(t('common.items', { count: 31 }));
});
