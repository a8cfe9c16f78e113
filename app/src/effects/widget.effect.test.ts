import { widgetFaceAt } from '@apricate/rules';
import { expect, test, vi } from 'vitest';
import { at, BEACH, openPhone } from '../../test/harness';

const timelineOf = (phone) => phone.homeScreen.getState().timeline;
const faceOf = (phone) => widgetFaceAt(timelineOf(phone), phone.world.now);
const SYDNEY = { id: 'sydney', name: 'Sydney', area: '', lat: -33.87, lon: 151.21, isCurrent: false };

test('the widget has no number before onboarding, or after all data is deleted', async () => {
  expect(timelineOf(await openPhone({ profile: null }))).toEqual([]);

  const phone = await openPhone();
  expect(faceOf(phone).figure).toBe('6.0');
  await phone.stores.deleteAll();
  await phone.settle();
  expect(timelineOf(phone)).toEqual([]);
});

test('the widget follows the chosen place, and never shows the last one under a new name', async () => {
  const phone = await openPhone();
  phone.world.offline = true;
  phone.stores.places.choose(SYDNEY);
  await phone.settle();
  expect(faceOf(phone)).toBeUndefined();

  phone.world.offline = false;
  await phone.wait(1);
  expect(faceOf(phone).place).toBe('Sydney');
});

test('a background refresh updates the widget without asking for the position', async () => {
  const phone = await openPhone({ time: at('08:00'), weather: { uv: BEACH } });
  await phone.setActive(false);
  const position = vi.spyOn(phone.ports.locator, 'position');
  await phone.wait(5 * 60);
  expect(faceOf(phone)).toMatchObject({ figure: '10.0', updated: 'updated 08:00' });

  phone.world.weather = { uv: 2 };
  await phone.runtime.refresh();
  expect(faceOf(phone)).toMatchObject({ figure: '2.0', updated: 'updated 13:00' });
  expect(position).not.toHaveBeenCalled();
});

test('the widget is not reloaded when nothing has changed', async () => {
  const phone = await openPhone();
  const before = timelineOf(phone);
  await phone.runtime.refresh();
  expect(timelineOf(phone)).toBe(before);
});
