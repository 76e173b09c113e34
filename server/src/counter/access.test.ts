import { randomUUID } from 'node:crypto';
import { ROLES, type Role } from '@dental/core/accounts';
import { contract, type RouteKey } from '@dental/core/api/contract';
import type { Access } from '@dental/core/api/route';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { Client, type Input } from '../../test/client';

const ROUTES = Object.keys(contract) as RouteKey[];
const ALLOWED: Record<Access, readonly Role[]> = {
  public: ROLES,
  user: ROLES,
  staff: ['staff', 'manager'],
  manager: ['manager'],
};

/** Access is decided before input is read, so no body is needed and nothing is found under this id. */
async function verdict(client: Client, key: RouteKey): Promise<number | 'let in'> {
  const params = new Proxy({}, { get: () => randomUUID() });
  const response = await client.send(key, { params } as Input<RouteKey>);
  await response.arrayBuffer();
  return [401, 403].includes(response.status) || response.status >= 500 ? response.status : 'let in';
}

test.for([...ROLES, 'guest'] as const)(
  'every route of the contract answers a %s as its access says',
  async (role) => {
    const branch = await openBranch();
    let client = role === 'guest' ? branch.guest : await branch.signIn(role);
    for (const key of ROUTES) {
      const { access } = contract[key];
      const expected =
        role === 'guest'
          ? access === 'public'
            ? 'let in'
            : 401
          : ALLOWED[access].includes(role)
            ? 'let in'
            : 403;
      expect.soft(await verdict(client, key), key).toBe(expected);
      // Signing out and deleting the account are routes too.
      if (role !== 'guest' && (await client.outcome('GET /me')) !== 'ok') client = await branch.signIn(role);
    }
  },
);

test('every route of the contract is served', async () => {
  const branch = await openBranch();
  const { paths } = (await (await fetch(`${branch.url}/docs/json`)).json()) as {
    paths: Record<string, object>;
  };
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(served.filter((key) => key !== 'GET /health').sort()).toEqual([...ROUTES].sort());
});

test('the contract keeps /admin for managers, the counter for staff, and only sign-in and images public', () => {
  const accessTo = (paths: RegExp) =>
    new Set(ROUTES.filter((key) => paths.test(key)).map((key) => contract[key].access));
  expect(accessTo(/ \/admin|\/cash$/)).toEqual(new Set(['manager']));
  expect(accessTo(/ \/(queue|closing|stock\/)|\/orders\/:id\/(status|short|picks|unpacked)/)).toEqual(
    new Set(['staff']),
  );
  const open = ROUTES.filter((key) => contract[key].access === 'public');
  expect(open.filter((key) => !/^POST \/auth\/|^GET .*(image|photo)/.test(key))).toEqual([]);
});
