import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { accountStore, forgetAccountOnDevice } from '@/data/account-store';
import { readKeptAnswers } from '@/data/kept-answers';
import { attempt } from '@/data/order-attempt';
import { useSession } from '@/data/session';
import { loadStores, savedStore, storesWritten } from '@/data/store';

const NUMBERS = { schema: z.array(z.number()), initial: [] };

function save(name, state, version = 1) {
  return AsyncStorage.setItem(`store:${name}`, JSON.stringify({ state, version }));
}

async function savedAs(name) {
  await storesWritten();
  return JSON.parse(await AsyncStorage.getItem(`store:${name}`));
}

async function startAs(id) {
  await loadStores();
  useSession.setState({ profile: { id } });
}

test.each([
  [1, { pounds: 2 }],
  [2, { piastres: 200 }],
  [3, { amounts: [200] }],
])(
  'a store of version %i goes through each later step, and is saved as the newest',
  async (version, state) => {
    await save('steps', state, version);
    await loadStores();
    const store = savedStore('steps', {
      schema: z.object({ amounts: NUMBERS.schema }),
      initial: { amounts: [] },
      migrations: [({ pounds }) => ({ piastres: pounds * 100 }), ({ piastres }) => ({ amounts: [piastres] })],
    });

    expect(store.getState()).toEqual({ amounts: [200] });
    store.setState({ amounts: [200, 5] });
    expect(await savedAs('steps')).toEqual({ state: { amounts: [200, 5] }, version: 3 });
  },
);

test("the first release's unanswered order is still asked about", async () => {
  await save('account:order-attempt', { mona: { id: 'a', state: 'unanswered' } });
  await startAs('mona');
  expect(attempt.get()).toEqual({ id: 'a', state: 'unanswered', unansweredAt: 0 });
});

test('a damaged store, or one damaged account in it, spoils no other', async () => {
  await AsyncStorage.setItem('store:account:cut', '{"state":{"mona":[1,');
  await save('account:mixed', { mona: 'not numbers', omar: [2] });
  await save('account:whole', { mona: [3] });
  const stores = ['cut', 'mixed', 'whole'].map((name) => accountStore(name, NUMBERS));

  await startAs('mona');
  expect(stores.map((store) => store.get())).toEqual([[], [], [3]]);
  await startAs('omar');
  expect(stores[1].get()).toEqual([2]);
});

test('a deleted account leaves a store that no screen has opened, which keeps its version', async () => {
  await save('account:unopened', { mona: [1], omar: [2] }, 4);
  await loadStores();
  forgetAccountOnDevice('mona');
  expect(await savedAs('account:unopened')).toEqual({ state: { omar: [2] }, version: 4 });
});

test('a kept answer of the wrong shape is left out, and the others open', () => {
  const whole = {
    queryKey: ['GET /orders/collected', {}],
    state: { data: { collected: [{ variantId: 1, qty: 2 }] } },
  };
  const damaged = { queryKey: ['GET /branch', {}], state: { data: { weeklyHours: null } } };
  const saved = { timestamp: 1, buster: '', clientState: { mutations: [], queries: [damaged, whole] } };
  expect(readKeptAnswers(JSON.stringify(saved)).clientState.queries).toEqual([whole]);
});
