import { DAY, MINUTE } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { signInAs } from '../../test/accounts';
import { openBranch } from '../../test/branch';

test('every spelling of a number or an address reaches one account', async () => {
  const branch = await openBranch();
  const spellings = [
    '01012345678',
    '+20 101 234 5678',
    '00201012345678',
    '٠١٠١٢٣٤٥٦٧٨',
    'A@Example.com ',
    'a@example.com',
  ];
  const profiles = [];
  for (const spelling of spellings) {
    profiles.push((await signInAs(branch, spelling)).profile);
    branch.now += MINUTE;
  }
  expect([...new Map(profiles.map((profile) => [profile.id, profile])).values()]).toMatchObject([
    { phone: '+201012345678', email: null, role: 'student', name: '' },
    { phone: null, email: 'a@example.com' },
  ]);
});

test('a token lasts 90 days from its last use', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const outcomes = [];
  for (const days of [89, 89, 90]) {
    branch.now += days * DAY;
    outcomes.push(await student.outcome('GET /me'));
  }
  expect(outcomes).toEqual(['ok', 'ok', 'unauthorized']);
});

test('signing out ends only that device’s token', async () => {
  const branch = await openBranch();
  const phone = await branch.signIn();
  branch.now += MINUTE;
  const laptop = await signInAs(branch, phone.identifier);
  await phone.call('POST /auth/sign-out');
  expect([await phone.outcome('GET /me'), await laptop.outcome('GET /me')]).toEqual(['unauthorized', 'ok']);
});

test('users choose only student or dentist, and a dentist has no year', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const refused = [
    { role: 'manager' },
    { role: 'staff' },
    { studyYear: 7 },
    { name: ' ' },
    { name: 'x'.repeat(81) },
  ];
  for (const body of refused)
    expect(await student.outcome('PATCH /me', { body: body as never })).toBe('invalid_input');
  expect(await student.call('PATCH /me', { body: { id: 'other', deleteRequestedAt: 1 } as never })).toEqual(
    student.profile,
  );
  const body = { name: ' طبيب تجريبي ', role: 'dentist', language: 'ar' } as const;
  expect(await student.call('PATCH /me', { body })).toMatchObject({
    ...body,
    name: 'طبيب تجريبي',
    studyYear: null,
  });
  const manager = await branch.manager();
  expect(await manager.outcome('PATCH /me', { body: { role: 'student' } })).toBe('forbidden');
});
