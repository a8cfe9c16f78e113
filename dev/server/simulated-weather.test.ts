import { type Forecast, MINUTE } from '@apricate/rules';
import { createForecastService } from '@apricate/server/src/services/forecast.service';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { devNow, followAppClock } from './clock';
import { createSimulatedWeather } from './simulated-weather';

const forecasts = createForecastService({
  weather: createSimulatedWeather(devNow),
  database: undefined,
  now: devNow,
  mostCells: 100,
});

async function forecastAt(time: number, lat: number, lon: number) {
  const app = new Hono().use(followAppClock).get('/', async (c) => c.json(await forecasts.get({ lat, lon })));
  return (await (await app.request('/', { headers: { 'X-Dev-Now': String(time) } })).json()) as Forecast;
}

it("follows the app's clock forwards and back, with the same weather for the same hour", async () => {
  const [june, december] = [Date.parse('2030-06-21T12:00Z'), Date.parse('2030-12-21T12:00Z')];
  const first = await forecastAt(june, 41.39, 2.17);
  expect(first).toMatchObject({ fetchedAt: june, source: 'Simulated weather' });
  expect((await forecastAt(december, 41.39, 2.17)).hourly[0]!.time).toBe('2030-12-21T00:00');
  expect(await forecastAt(june + MINUTE, 41.39, 2.17)).toMatchObject({
    fetchedAt: june + MINUTE,
    hourly: first.hourly,
  });
});

it.each([
  ['Barcelona in July', '2030-07-15', 41.39, 2.17, [7, 11], [24, 33]],
  ['Oslo in January', '2030-01-15', 59.91, 10.75, [0, 0.5], [-6, 4]],
  ['Brisbane in January', '2030-01-15', -27.47, 153.03, [10, 15], [27, 35]],
])('is plausible for %s', async (_name, date, lat, lon, uvRange, tempRange) => {
  const { hourly } = await forecastAt(Date.parse(date), lat, lon);
  const within =
    ([low, high]: number[]) =>
    (value: number) =>
      value >= low! && value <= high!;
  expect(Math.max(...hourly.map(({ uv }) => uv!))).toSatisfy(within(uvRange));
  expect(Math.max(...hourly.map(({ tempC }) => tempC!))).toSatisfy(within(tempRange));
});
