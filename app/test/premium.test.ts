import { DAY, hasPremium } from '@apricate/rules';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { createSandboxBilling, NEW_ACCOUNT } from '../../dev/stand-ins/sandbox-billing';
import { PLAN } from '../../rules/test/plans';
import { at, openPhone } from './harness';

const DAY_MIN = 24 * 60;
const CACHED = {
  premium: true,
  plan: 'annual',
  trial: false,
  expiresAt: at('10:00') + 90 * DAY,
  checkedAt: at('09:00'),
};

const isPremium = ({ stores, world }) => hasPremium(stores.premium.getState(), world.now);

async function openWithStore({ records, ...state } = {}) {
  const account = createStore(() => ({ ...NEW_ACCOUNT, ...state }));
  let world = { now: at('10:00') };
  const billing = createSandboxBilling(account, () => world.now);
  const phone = await openPhone({ records, ports: { billing } });
  world = phone.world;
  return { phone, account, billing };
}

async function subscriber() {
  const opened = await openWithStore();
  await opened.phone.stores.premium.purchase('weekly');
  return opened;
}

test('out of reach, the last answer holds for seven days, across a renewal and a restart', async () => {
  const { phone, account } = await subscriber();
  await phone.wait(3 * DAY_MIN);
  account.setState({ connection: 'unreachable' });
  await phone.wait(7 * DAY_MIN);
  await phone.restart();
  expect(isPremium(phone)).toBe(true);
  await phone.wait(1);
  expect(isPremium(phone)).toBe(false);
  account.setState({ connection: 'answers' });
  await phone.wait(1);
  expect(isPremium(phone)).toBe(true);
});

test('an answer from the store ends the grace at once', async () => {
  const { phone } = await openWithStore({ records: { entitlement: CACHED } });
  expect(isPremium(phone)).toBe(false);
});

test('a subscription that ends while the app is open is noticed within a minute', async () => {
  const { phone, billing } = await openWithStore();
  await phone.wait(20);
  await phone.stores.premium.purchase('weekly');
  billing.stopRenewing();
  await phone.wait(7 * DAY_MIN - 1);
  expect(isPremium(phone)).toBe(true);
  await phone.wait(1);
  expect(isPremium(phone)).toBe(false);
});

test('a clock that is set back gives no grace, and costs nothing once the store answers', async () => {
  const { phone, account } = await subscriber();
  account.setState({ connection: 'unreachable' });
  phone.world.now -= DAY;
  await phone.wait(1);
  expect(isPremium(phone)).toBe(false);
  account.setState({ connection: 'answers' });
  await phone.wait(1);
  expect(isPremium(phone)).toBe(true);
});

test('without Billing nothing is granted, whatever is stored', async () => {
  const phone = await openPhone({ records: { entitlement: CACHED } });
  expect(await phone.stores.premium.purchase('annual')).toBe(false);
  expect(await phone.stores.premium.restore()).toBe(false);
  expect(isPremium(phone)).toBe(false);
});

test('a store that hangs holds up neither opening, refreshing nor deleting', async () => {
  const { phone } = await openWithStore({ connection: 'hangs', records: { entitlement: CACHED } });
  await phone.runtime.refresh();
  expect([phone.reads.length, isPremium(phone)]).toEqual([1, true]);
  await phone.stores.deleteAll();
  expect(phone.stores.profile.getState()).toBeNull();
});

test('a slow check does not undo a purchase', async () => {
  const { phone, billing } = await openWithStore();
  const stale = await billing.getEntitlement();
  let answer;
  vi.spyOn(billing, 'getEntitlement').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const check = phone.stores.premium.check();
  await phone.stores.premium.purchase('annual');
  answer(stale);
  await check;
  expect(isPremium(phone)).toBe(true);
});

test('a purchase counts even when the phone cannot store it', async () => {
  const { phone } = await openWithStore();
  phone.world.storageFull = true;
  await phone.stores.premium.purchase('annual');
  expect(isPremium(phone)).toBe(true);
});

test('someone who never subscribed has nothing stored', async () => {
  const { phone } = await openWithStore();
  await phone.wait(120);
  expect(phone.writes).not.toContain('entitlement');
});

test('deleting all data removes the plan and leaves the subscription with the store', async () => {
  const { phone } = await subscriber();
  const profile = phone.stores.profile.getState();
  phone.stores.plan.save(PLAN);
  await phone.stores.deleteAll();
  await phone.settle();
  expect([phone.disk.has('plan'), phone.disk.has('entitlement')]).toEqual([false, false]);
  phone.stores.profile.save(profile);
  await phone.settle();
  expect(isPremium(phone)).toBe(true);
});
