import { leftToRight } from '@dental/core/language';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { DeviceEventEmitter, Linking, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ask, DialogOutlet } from '@/components/ui/dialog';
import { Text } from '@/components/ui/Text';
import { api } from '@/data/api';
import { isRefusal } from '@/data/api-error';
import { setLanguage } from '@/data/language';
import { AboveKeyboard } from '@/device/AboveKeyboard';
import { locale, openApp, placeOrder, sees, signInAs, t, tap } from './support/app';

const isAndroid = Platform.OS === 'android';

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  render(
    <AboveKeyboard>
      <View />
    </AboveKeyboard>,
  );
  const layout = { y: 0, height: 800 };
  await act(async () => fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout } }));
  const keyboard = (event, screenY) =>
    act(async () =>
      DeviceEventEmitter.emit(`keyboard${isAndroid ? 'Did' : 'Will'}${event}`, {
        endCoordinates: { screenY },
      }),
    );

  for (const top of [500, 450]) {
    await keyboard('Show', top);
    expect(screen.root).toHaveStyle({ paddingBottom: 800 - top });
    // Android's figure leaves out the status and navigation bars.
    await keyboard('Hide', isAndroid ? 730 : 800);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  }
});

test('a dialog is no second modal on iOS, and can be answered', async () => {
  render(<DialogOutlet />);
  let answer;
  act(() => void (answer = ask({ title: 'Sure?', confirmLabel: 'Yes' })));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isAndroid ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(isAndroid ? 0 : 1);
  await tap('Yes');
  expect(await answer).toBe(true);
});

test.each([
  ['ar', 'GC فوجي', '\u200fGC فوجي'],
  ['ar', `${leftToRight('A2')} ${leftToRight('4 g')}`, `\u200f${leftToRight('A2')} ${leftToRight('4 g')}`],
  ['ar', 'قفازات M\nK-File مقاس', 'قفازات M\n\u200fK-File مقاس'],
  ['en', 'منى, 2 items', '\u200eمنى, 2 items'],
  ['ar', leftToRight('A2 4 g'), leftToRight('A2 4 g')],
  ['en', 'Gloves M', 'Gloves M'],
])('in %s, %j runs in the language’s direction', async (language, text, onAndroid) => {
  await setLanguage(language);
  render(<Text>{text}</Text>);
  expect(screen.root.props.children).toBe(isAndroid ? onAndroid : text);
  if (!isAndroid) expect(screen.root).toHaveStyle({ writingDirection: language === 'ar' ? 'rtl' : 'ltr' });
});

test('Profile opens the public pages in the app’s language', async () => {
  await signInAs('dentist');
  await openApp('/profile');
  await tap(t('profile.privacy'), 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${process.env.TEST_SERVER_URL}/privacy?lang=${locale.language}`,
  );
});

test('an app that the server has outgrown says so, and still shows the pickup pass', async () => {
  await signInAs('dentist');
  const order = await placeOrder();
  await openApp(`/order/${order.id}`);
  await sees(t('status.placed'));

  const version = jest.replaceProperty(Constants.expoConfig, 'version', '0.9.0');
  const error = await api('GET /me', {}).catch((failure) => failure);
  await sees(t('common.outdated'));
  await sees(order.code);
  // An order whose reply was lost must not be taken for refused.
  expect(isRefusal(error)).toBe(false);
  version.restore();
});
