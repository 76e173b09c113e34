import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { locale, openApp, sees, signInAs, t, tap, type } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a manager picks a list’s columns, gives its row a kind and saves it', async () => {
  const sku = randomUUID();
  const file = new Blob([`Thing,Outlay,SKU\nZorblax ${locale.pick('Nova', 'Prime')},75,${sku}`]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'list.csv', file }] });
  await signInAs('manager');
  const kind = (await api('GET /catalog', {})).kinds.find(({ nameEn }) => nameEn === 'Saliva Substitute');
  await openApp('/admin/import');
  await tap(t('priceList.chooseFile'));
  await tap(/^Thing: /);
  await tap(t('priceList.name'), 'radio');
  await tap(/^Outlay: /);
  await tap(t('priceList.price_egp'), 'radio');
  await tap(t('priceList.showPreview'));
  await tap(new RegExp(`^${t('admin.findKind')}: Zorblax`));
  await type(t('admin.findKind'), locale.name(kind));
  await tap(new RegExp(`^${locale.name(kind)}`));
  await tap(t('priceList.save'));

  await sees(t('priceList.imported'));
  const { products } = await api('GET /catalog', {});
  expect(products.find(({ variants }) => variants[0].sku === sku)).toMatchObject({ item: kind.code });
});

test('a student whose year has kits of two faculties is asked, and shown their own', async () => {
  await signInAs('manager');
  const [kit] = (await api('GET /kits', { query: { year: 5 } })).kits;
  for (const faculty of ['Pharos', 'Alexandria'])
    await api('POST /admin/kits', {
      body: { ...kit, faculty, titleAr: `${faculty} kit`, titleEn: `${faculty} kit` },
    });
  await signInAs('student');
  useSession.setState({ profile: await api('PATCH /me', { body: { studyYear: 5 } }) });
  await openApp();
  await tap('Pharos', 'radio');

  await sees('Pharos kit');
  await waitFor(async () => expect((await api('GET /me', {})).faculty).toBe('Pharos'));
});
