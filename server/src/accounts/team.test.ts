import { MINUTE } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { signInAs, storageOf } from '../../test/accounts';
import { openBranch } from '../../test/branch';
import { runCommand } from '../../test/server-process';

const queue = { query: { status: 'placed' } } as const;

test('a manager grants and withdraws a role, which counts from the very next call', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const student = await branch.signIn();
  await manager.call('PUT /admin/team', { body: { identifier: student.identifier, role: 'staff' } });
  branch.now += MINUTE;
  await manager.call('PUT /admin/team', { body: { identifier: '٠١٥١٢٣٤٥٦٧٨', role: 'staff' } });
  expect((await manager.call('GET /admin/team')).members).toMatchObject([
    { name: 'Test manager', role: 'manager' },
    { name: 'Test student', role: 'staff' },
    { name: '', identifier: '+201512345678', role: 'staff' },
  ]);
  expect(await student.outcome('GET /queue', queue)).toBe('ok');
  expect(await student.outcome('GET /admin/team')).toBe('forbidden');
  const promotion = { body: { identifier: student.identifier, role: 'manager' } } as const;
  expect(await student.outcome('PUT /admin/team', promotion)).toBe('forbidden');

  await manager.call('DELETE /admin/team/:id', { params: student.profile });
  expect(await student.outcome('GET /queue', queue)).toBe('unauthorized');
  expect((await signInAs(branch, student.identifier)).profile).toEqual(student.profile);
  expect(await manager.outcome('DELETE /admin/team/:id', { params: student.profile })).toBe('not_found');
});

test('the last manager can’t step down or leave, and one who is leaving doesn’t count', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  await (await branch.signIn('manager')).call('DELETE /me');
  expect([
    await manager.outcome('PUT /admin/team', { body: { identifier: manager.identifier, role: 'staff' } }),
    await manager.outcome('DELETE /admin/team/:id', { params: manager.profile }),
    await manager.outcome('DELETE /me'),
  ]).toEqual(['last_manager', 'last_manager', 'last_manager']);
  expect(await manager.call('GET /me')).toEqual(manager.profile);
});

test('managers who remove each other and leave, all at once, leave a manager', async () => {
  const branch = await openBranch();
  const managers = await Promise.all(Array.from({ length: 6 }, () => branch.signIn('manager')));
  const outcomes = await Promise.all(
    managers.flatMap((manager, index) => [
      manager.outcome('DELETE /admin/team/:id', { params: managers[(index + 1) % managers.length].profile }),
      manager.outcome('DELETE /me'),
    ]),
  );
  expect(outcomes).not.toContain('server_error');
  const left = await branch.context.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'manager')
    .where('deleteRequestedAt', 'is', null)
    .execute();
  expect(left).toHaveLength(1);
});

test('the staff command works while the server runs, and explains a bad number', async () => {
  const branch = await openBranch();
  const student = await signInAs(branch, '01112345678');
  expect(await runCommand(['staff', '011 1234 5678', 'manager'], storageOf(branch))).toEqual({
    exitCode: 0,
    output: '+201112345678 now has the role manager.\n',
  });
  expect(await student.outcome('GET /admin/team')).toBe('ok');
  expect(await runCommand(['staff', '12345', 'staff'], storageOf(branch))).toEqual({
    exitCode: 1,
    output: expect.stringContaining('is not an Egyptian mobile number'),
  });
});
