import { Share } from 'react-native';
import { openApp, sees, signInAs, t, tap, type } from './support/app';

jest.mock('@/device/photo-access', () => ({ isCameraDenied: async () => false }));
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => '*Lab list*\n1. Alginate x2\n2. Latex gloves',
}));

test('a copied list is reviewed, given its missing size, added and shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await signInAs('dentist');
  await openApp('/scan');
  await tap(t('scan.paste'));
  await tap(t('scan.include', { name: 'Latex gloves' }), 'checkbox');
  await tap(/^\W?XL\W?$/, 'radio');
  await tap(t('scan.confirm'));
  await tap(t('scan.add'));

  await tap(t('common.shareLines'));
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    `${t('common.sharedCart')}:`,
    expect.stringMatching(/^1 × .*, XL \[.+\]$/),
    expect.stringMatching(/^2 × .*\[.+\]$/),
  ]);
});

test('several lines in the search field open the review', async () => {
  await signInAs('dentist');
  await openApp('/search');
  await type(t('search.title'), 'Alginate x2\nCollege tweezers');
  await sees(t('scan.allMatched'));
});
