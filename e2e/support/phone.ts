import { test as base, expect } from '@playwright/test';
import { API_URL } from './addresses';

export { expect };

const MINUTE = 60_000;
const BARCELONA = { lat: 41.39, lon: 2.17 };
export const BEACH = [0, 0, 0, 0, 0, 0, 0, 0.3, 1, 3, 5, 7, 9, 10, 9, 7, 5, 3, 1, 0.3, 0, 0, 0, 0];

/** A time on the tests' usual day, Tuesday 15 June 2027, in Barcelona. */
export const at = (time, date = '2027-06-15') => Date.parse(`${date}T${time}+02:00`);

const PROFILE = {
  skinType: 2,
  goalShade: 3,
  defaultSpf: 0,
  vitDGoalIu: 1000,
  reapplyMin: 120,
  unitsTemp: 'C',
  disclaimerAcceptedAt: at('09:00', '2027-05-01'),
  alerts: { window: true, turn: true, reapply: true, highUv: true, water: true },
};

const STORAGE_PREFIX = 'apricate\\';
/** Raised by libraries in a browser only, or by a request that a test made fail. */
const NOT_OURS = /BackHandler|accessibilityElementsHidden|importantForAccessibility|Failed to load resource/;

/** The simulated phone of the dev entry, driven as a person would. */
class Phone {
  page;

  constructor(page) {
    this.page = page;
  }

  /**
   * Opens the app with the clock stopped at `time`. By default the person has onboarded, allowed everything and is
   * in Barcelona; `profile: null` is a fresh install. `uv` or `weather` has the fake server answer in place of the
   * real one. `records` are stored values by key, and `dev` the starting state of the dev entry's stores by name.
   */
  async open({
    time = at('10:00'),
    profile = {},
    uv,
    weather = uv === undefined ? null : { uv },
    world = {},
    inbox = {},
    records = {},
    dev = {},
    path = '/',
  } = {}) {
    const permission = profile ? 'granted' : 'undetermined';
    const stores = {
      world: {
        frozenAt: time,
        position: BARCELONA,
        locationPermission: permission,
        apiUrl: API_URL,
        fakeServer: weather && { weather },
        ...world,
      },
      inbox: { permission, ...inbox },
      ...dev,
    };
    const stored = { ...(profile && { format: 1, profile: { ...PROFILE, ...profile } }), ...records };
    const entries = [
      ...Object.entries(stores).map(([name, state]) => [`dev/${name}`, JSON.stringify(state)]),
      ...Object.entries(stored).map(([key, value]) => [
        STORAGE_PREFIX + key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    ];
    await this.page.addInitScript((all) => {
      if (localStorage.length === 0) all.forEach(([key, value]) => localStorage.setItem(key, value));
    }, entries);
    await this.page.goto(path);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A figure, row or reading by the name that a screen reader gives it, such as "Peak UV: 6.0". */
  reading(name) {
    return this.page
      .getByRole('group', { name, exact: true })
      .or(this.page.getByRole('img', { name, exact: true }));
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(name) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  tab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async onboard({ skin = /^Type II /, spf = 'No sunscreen' } = {}) {
    await this.tap('I accept');
    await this.choose(skin);
    await this.tap('Continue');
    await this.choose(spf);
    await this.tap('Continue', 'Allow location', 'Allow notifications');
  }

  async startSession() {
    await this.tap('Start session', /^Start \d+ min$/);
    await expect(this.button('Pause')).toBeVisible();
  }

  /** Changes the world around the phone: `{ offline: true }`, `{ app: 'closed' }` and so on. */
  set(change) {
    return this.page.evaluate((state) => window.dev.world.setState(state), change);
  }

  wait(minutes) {
    return this.page.evaluate((ms) => window.dev.moveClock(ms), minutes * MINUTE);
  }

  async restart() {
    await this.set({ app: 'closed' });
    await this.page.goto('/');
    await this.set({ app: 'open' });
  }

  /** The pending or arrived alerts as "kind hh:mm", on the phone's clock, for the next 18 hours. */
  alerts(list = 'pending', kinds = /./) {
    return this.page
      .evaluate(
        (name) =>
          window.dev.inbox
            .getState()
            [name].filter((alert) => alert.at < window.dev.now() + 18 * 3_600_000)
            .map((alert) => `${alert.id.split(':')[0]} ${new Date(alert.at).toTimeString().slice(0, 5)}`),
        list,
      )
      .then((alerts) => alerts.filter((alert) => kinds.test(alert)));
  }

  /** All that the app has stored, as text by key. */
  stored() {
    return this.page.evaluate(
      (prefix) =>
        Object.fromEntries(
          Object.entries(localStorage).flatMap(([key, value]) =>
            key.startsWith(prefix) ? [[key.slice(prefix.length), value]] : [],
          ),
        ),
      STORAGE_PREFIX,
    );
  }
}

/** Every test also fails on a crash or on a console error of ours. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && !NOT_OURS.test(message.text()) && errors.push(message.text()),
    );
    // A saved file must not reload the page in the middle of a test.
    if (process.env.APP_URL) await page.routeWebSocket(/./, () => {});
    await provide(new Phone(page));
    expect([...new Set(errors)]).toEqual([]);
  },
});
