import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { api } from '@/data/api';
import { openApp, placeOrder, sees, signInAs, t, tap, type } from './support/app';

jest.mock('expo-print', () => ({ printAsync: jest.fn().mockResolvedValue(undefined) }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: 'CameraView',
}));

async function staffWithOrder() {
  await signInAs('dentist');
  const order = await placeOrder();
  await signInAs('staff');
  return order;
}

test('staff find an order, print its slip and make it ready', async () => {
  const { code } = await staffWithOrder();
  await openApp();
  await type(t('counter.lookup'), code.toLowerCase());
  await tap(new RegExp(code));
  await tap(t('counter.printSlip'));
  await tap(t('counter.start'));
  await tap(t('counter.ready'));
  await tap(t('counter.readyAnyway'));

  await sees(t('counter.cash'));
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(code) });
});

test("staff scan a pass and take the order's total", async () => {
  const { id, code, totalEgp } = await staffWithOrder();
  for (const status of ['preparing', 'ready'])
    await api('PATCH /orders/:id/status', { params: { id }, body: { status } });
  await openApp();
  await tap(t('counter.scan'));
  fireEvent(await waitFor(() => screen.UNSAFE_getByType('CameraView')), 'barcodeScanned', { data: code });
  await tap(t('counter.collect'));

  await waitFor(async () =>
    expect(await api('GET /orders/:id', { params: { id } })).toMatchObject({
      status: 'collected',
      cashReceived: totalEgp,
    }),
  );
});

test('a manager finds a product and receives a delivery', async () => {
  await signInAs('manager');
  await openApp('/catalog');
  await type(t('admin.find'), 'DS002-01');
  await tap(/Cotton Rolls \(50 |رولات قطن \(50 /);
  await tap(`${t('admin.receive')} DS002-01`);
  await type(t('admin.receiveUnits'), '٥');
  await tap(t('common.save'));

  await sees(t('admin.stockSaved', { onHand: '' }));
});

test.each([
  ['/counter/closing', 'closing.collected'],
  ['/counter/coverage', 'closing.runsOutFirst'],
  ['/counter/pick-list', 'counter.pickList'],
  ['/admin/branch', 'branch.title'],
  ['/admin/team', 'team.add'],
  ['/admin/kits', 'admin.newKit'],
  ['/admin/edit-kit', 'admin.addItem'],
  ['/admin/categories', 'admin.newGroup'],
  ['/admin/edit-product', 'admin.addVariant'],
  ['/admin/import', 'priceList.xlsx'],
  ['/admin/kinds', 'admin.doubts'],
])("a manager's %s opens", async (path, message) => {
  await signInAs('manager');
  await openApp(path);

  await sees(t(message));
});
