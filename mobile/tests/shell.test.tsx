import { reloadAppAsync } from 'expo';
import { waitFor } from '@testing-library/react-native';
import { api } from '@/data/api';
import { cartLines } from '@/data/cart';
import { endSession, useSession } from '@/data/session';
import { locale, openApp, sees, signInAs, t, tap, tapTab } from './support/app';

let mockLink = null;
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), useLinkingURL: () => mockLink }));

let mockIsBroken = false;
jest.mock('@/components/account/ProfileSummary', () => ({
  ProfileSummary() {
    if (mockIsBroken) throw new Error('A fault in drawing');
    return null;
  },
}));

test.each(['dentalsupplies://kit/', 'exp://192.168.1.5:8081/--/kit/'])(
  'the link %s opens after signing in',
  async (link) => {
    await signInAs('student');
    const session = useSession.getState();
    const [kit] = (await api('GET /kits', { query: { year: 3 } })).kits;
    endSession('chosen');
    mockLink = link + kit.id;
    await openApp(`/kit/${kit.id}`);
    await sees(t('account.signIn'));

    useSession.setState(session);

    await sees(locale.pick(kit.titleAr, kit.titleEn));
  },
);

test('a screen that fails to draw says so, and restarts the app with its cart', async () => {
  await signInAs('student');
  await openApp();
  await tap(t('kits.add'));
  mockIsBroken = true;
  await tapTab(t('tabs.profile'));
  await sees(t('common.crashed'));
  console.error.mockClear();
  reloadAppAsync.mockClear();

  await tap(t('common.restart'));

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(cartLines()).toHaveLength(31);
});
