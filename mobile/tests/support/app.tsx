import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { api } from '@/data/api';
import { setLanguage } from '@/data/language';
import { useSession } from '@/data/session';
import { storesWritten } from '@/data/store';
import { LOCALES } from '@/i18n/use-locale';

configure({ asyncUtilTimeout: 60_000 });

const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
afterEach(() => {
  // A real server answers when it will, so updates outside `act` are expected here.
  const unexpected = errors.mock.calls.filter(([message]) => !/\bact\(/.test(String(message)));
  errors.mockClear();
  expect(unexpected).toEqual([]);
});

/** Each platform takes one language, so that every flow runs in both. */
export const locale = LOCALES[Platform.OS === 'android' ? 'ar' : 'en'];
export const { t } = locale;

export function newAddress() {
  return `${randomUUID()}@example.com`;
}

export function codeSentTo(identifier) {
  const output = () => readFileSync(`${process.env.TEST_SERVER_FOLDER}/output`, 'utf8');
  return waitFor(() => new RegExp(`${identifier}: (\\d+)`).exec(output())[1]);
}

export async function signInAs(role) {
  const identifier = newAddress();
  const isStaff = role === 'staff' || role === 'manager';
  const env = { DATA_DIR: process.env.TEST_SERVER_FOLDER };
  if (isStaff)
    execFileSync(process.execPath, [process.env.TEST_SERVER_CLI, 'staff', identifier, role], { env });
  await api('POST /auth/request-code', { body: { identifier } });
  useSession.setState(
    await api('POST /auth/verify', { body: { identifier, code: await codeSentTo(identifier) } }),
  );
  const body = { name: `Test ${role}`, ...(!isStaff && { role, studyYear: 2 }) };
  useSession.setState({ profile: await api('PATCH /me', { body }) });
}

/** Renders the whole app, for whoever is signed in. */
export async function openApp(path = '/') {
  await setLanguage(locale.language);
  await storesWritten();
  // Not `renderRouter`, whose fake timers would race the real server.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}

function takesTaps(element) {
  return (
    !element ||
    (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && takesTaps(element.parent))
  );
}

export async function tap(name, role = 'button', position = 0) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  const control = controls.at(position);
  // The counter's buttons let no tap through for a moment after they appear.
  await waitFor(() => expect(takesTaps(control)).toBe(true));
  fireEvent.press(control);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sees(text) {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
}

export function tapTab(name) {
  return tap(new RegExp(`^${name}`), Platform.OS === 'ios' ? 'button' : 'tab');
}

/** One line of cotton rolls, in the last slot on offer, for whoever is signed in. */
export async function placeOrder() {
  const { results } = await api('GET /search', { query: { q: 'DS001-02' } });
  const { days } = await api('GET /slots/week', {});
  const slot = days.flatMap((day) => day.slots).findLast(({ bookable }) => bookable);
  const lines = [{ variantId: results[0].variantId, qty: 1 }];
  return api('POST /orders', { body: { id: randomUUID(), slotStart: slot.start, lines } });
}
