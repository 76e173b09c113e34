import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { api } from '@/data/api';
import { setLanguage } from '@/data/language';
import { endSession, useSession } from '@/data/session';
import { storesWritten } from '@/data/store';
import { LOCALES } from '@/i18n/use-locale';

configure({ asyncUtilTimeout: 30_000 });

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

/** Renders the whole app, signed in with the role if one is given. */
export async function openApp(role, path = '/') {
  if (role) await signInAs(role);
  else endSession();
  await setLanguage(locale.language);
  await storesWritten();
  // Not `renderRouter`, whose fake timers would race the real server.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}

export async function tap(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(control);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sees(text) {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
}
