import { expect, test } from 'vitest';
import { entriesOf, exported, importing, openEmptyShop, rowsOf, workbookOf } from '../../../test/price-lists';

const LIST = `Item,Brand,Price,Qty
Nitrile gloves M,Nile,200,10
Nitrile gloves L,Nile,200,5
Alginate impression material,Cavex,,3
Mouth mirror,,20,1
Mouth mirror,,25,1
Gizmo 9000,,5,1`;

test('a workbook of names, prices and quantities opens an empty shop', async () => {
  const shop = await openEmptyShop();
  const rows = LIST.split('\n').map((line) => line.split(',').map((cell) => Number(cell) || cell));

  const report = await importing(shop, await workbookOf({ Prices: rows }));

  expect(report).toMatchObject({ newProducts: 4, newVariants: 5, unitsAdded: 20 });
  expect(entriesOf(report, 'no_price')).toMatchObject([{ row: 4, priceEgp: null }]);
  expect(entriesOf(report, 'two_prices')).toMatchObject([
    { row: 5, note: expect.stringContaining('25.00 in row 6') },
  ]);
  expect(entriesOf(report, 'unknown_kind')).toMatchObject([{ nameEn: 'Gizmo 9000' }]);
  expect(rowsOf(await exported(shop))).toMatchObject([
    {
      sku: 'P0001-01',
      name_en: 'Nitrile gloves',
      name_ar: expect.stringMatching(/[ء-ي]/),
      variant: 'M',
      shelf: 'gloves',
      personal_size: 'yes',
      stock: '10',
    },
    { sku: 'P0001-02', variant: 'L', active: 'yes' },
    { price_egp: '', active: 'no' },
    { price_egp: '', active: 'no', stock: '1' },
    { item: '', shelf: 'other-supplies', active: 'yes' },
  ]);
});

test('a later list finds its items by name and size, even after they were renamed in the app', async () => {
  const shop = await openEmptyShop();
  await importing(shop, LIST);
  await importing(shop, 'sku,product,name_en\nP0001-01,nitrile-gloves,Our best gloves');

  expect(await importing(shop, LIST)).toMatchObject({ changeCount: 0 });
  const later = await importing(
    shop,
    'Item,Price\nNITRILE GLOVES (M),210\nNitrile gloves L,220\nAlginate impression material,300\nMouth mirror,22',
  );
  await importing(
    shop,
    'Item,Brand,Price\nNitrile gloves size M,Nile,215\nNitrile gloves L,Nile,220\nNitrile gloves XL,Nile,230',
  );

  expect(later).toMatchObject({ newVariants: 0, changedVariants: 4 });
  expect(rowsOf(await exported(shop))).toMatchObject([
    { name_en: 'Our best gloves', variant: 'M', price_egp: '215.00', stock: '10' },
    { variant: 'L', price_egp: '220.00' },
    { name_en: 'Our best gloves', sku: 'P0001-03', variant: 'XL' },
    { price_egp: '300.00', active: 'yes' },
    { price_egp: '22.00', active: 'yes' },
    { name_en: 'Gizmo 9000' },
  ]);
});

test('a list with its own SKUs renames a product only when its wording changes', async () => {
  const shop = await openEmptyShop();
  const list = (name: string) => `Code,Name,Price\n7,${name} M,200\n8,${name} L,200`;
  await importing(shop, list('Nitrile gloves'));

  expect(await importing(shop, list('Nitrile gloves'))).toMatchObject({ changeCount: 0 });
  expect((await importing(shop, list('Soft nitrile gloves'))).changes).toEqual([
    { sku: '7', column: 'name_en', from: 'Nitrile gloves', to: 'Soft nitrile gloves' },
  ]);
});

test('an exported workbook changes nothing in its own shop, and fills another', async () => {
  const [shop, other] = [await openEmptyShop(), await openEmptyShop()];
  await importing(shop, `${LIST}\n'=1+1,'01-Feb,7,2\nGracey curette 1/2,,9,2\nGracey curette 3/4,,9,2`);
  const workbook = await exported(shop, 'xlsx');

  expect(await importing(shop, workbook)).toMatchObject({ rows: 8, changeCount: 0 });
  await importing(other, workbook);
  expect(rowsOf(await exported(other))).toEqual(rowsOf(await exported(shop)));
});
