import {
  localBilling,
  type OwnedPlan,
  type StoreBehaviour,
} from '../../../dev/billing/localBilling';
import { backUp, diskFailingAt, phoneInUse, restore } from '../../../test/backups';
import { testStorage } from '../../../test/testStorage';
import { isFree } from '../../domain/billing/plan';
import { deleteInspection } from '../inspections/deleteInspection';
import type { Storage } from '../storage';

const entitlementIn = ({ plan }: Storage) => plan.state.getState().entitlement;

async function phoneWith(owned: OwnedPlan) {
  const storage = await testStorage();
  const store = { owned, behaviour: 'approves' as StoreBehaviour, online: true };
  const billing = localBilling(
    {
      owned: async () => store.owned,
      own: async (product) => void (store.owned = product),
      behaviour: () => store.behaviour,
      isOnline: () => store.online,
    },
    storage.services.clock,
  );
  await storage.plan.check(billing);
  return { storage, plan: storage.plan, store, billing };
}

test('a plan holds offline, across launches and past its date, until a check ends it', async () => {
  const { storage, store, billing } = await phoneWith('weekly');
  Object.assign(store, { owned: 'expired', online: false });
  storage.services.clock.now = () => new Date(2030, 0, 1);
  const relaunched = await testStorage(storage.services);
  await relaunched.plan.check(billing);
  expect(entitlementIn(relaunched)).toMatchObject({ active: true, product: 'weekly' });

  store.online = true;
  await relaunched.plan.check(billing);
  expect(entitlementIn(await testStorage(storage.services))).toMatchObject({ active: false });
});

test.each(['cancelled', 'refused', 'unreachable'] as const)(
  'a purchase that is %s changes nothing',
  async (behaviour) => {
    const { storage, plan, store, billing } = await phoneWith('weekly');
    const before = entitlementIn(storage);
    store.behaviour = behaviour;
    expect(await plan.purchase(billing, 'lifetime').catch(() => 'unreachable')).toBe(behaviour);
    expect(entitlementIn(storage)).toBe(before);
  },
);

test('a slow check does not undo a purchase made meanwhile', async () => {
  const { storage, plan, billing } = await phoneWith('none');
  const stale = await billing.getEntitlement();
  const getEntitlement = () => plan.purchase(billing, 'yearly').then(() => stale);
  await plan.check({ ...billing, getEntitlement });
  expect(entitlementIn(storage)).toMatchObject({ active: true, product: 'yearly' });
});

test('a full disk or a write cut short loses no plan', async () => {
  const { storage, plan, billing } = await phoneWith('weekly');
  await storage.services.files.write('plan/2.json', new TextEncoder().encode('{"entitle'));
  storage.services.beforeWrite = diskFailingAt(0, 'full disk').beforeWrite;
  expect(await plan.purchase(billing, 'yearly')).toBe('purchased');
  expect(entitlementIn(storage)).toMatchObject({ product: 'yearly' });
  expect(entitlementIn(await testStorage(storage.services))).toMatchObject({ active: true });
});

test('a backup carries no plan, and a restore takes none away', async () => {
  const { storage } = await phoneWith('lifetime');
  const unpaid = await restore(await testStorage(), await backUp(storage));
  expect(entitlementIn(unpaid)).toBeNull();
  expect(entitlementIn(await restore(storage, await backUp(unpaid)))?.active).toBe(true);
});

test('a signing that came in a backup is remembered after its deletion', async () => {
  const { storage, signed } = await phoneInUse();
  const restored = await restore(await testStorage(), await backUp(storage));
  await deleteInspection(restored, signed);
  expect((await testStorage(restored.services)).plan.state.getState().hasSigned).toBe(true);
});

test.each([
  ['inspection', 0, false, true],
  ['inspection', 1, false, false],
  ['inspection', 0, true, false],
  ['export', 0, false, false],
] as const)(
  '%s with %i on the phone and signed %s: free is %s',
  (need, inspections, hasSigned, free) => {
    expect(isFree(need, { inspections, hasSigned })).toBe(free);
  },
);
