import { MINUTE, SECOND } from '@apricate/rules';
import { notificationAsync } from 'expo-haptics';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { createNotifier } from '@/services/notifier.service';
import { createMemoryNotifier, EMPTY_INBOX } from '../../../dev/stand-ins/memory-notifier';
import { centre } from './support/notification-centre';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const NOW = Date.parse('2027-06-15T10:00:00.700Z');

function real() {
  centre.reset();
  return {
    notifier: createNotifier(),
    set: (state) => Object.assign(centre, state),
    fire: centre.fire,
    tap: centre.tap,
    arrived: () => centre.delivered,
  };
}

function inMemory() {
  const inbox = createStore(() => EMPTY_INBOX);
  const notifier = createMemoryNotifier(inbox, Date.now);
  return {
    notifier,
    set: inbox.setState,
    fire: notifier.fire,
    tap: notifier.tap,
    arrived: () => inbox.getState().arrived.map(({ id }) => id),
  };
}

let phone, notifier;

function open(create) {
  jest.useFakeTimers({ now: NOW });
  phone = create();
  notifier = phone.notifier;
}

function wait(ms) {
  jest.advanceTimersByTime(ms);
  phone.fire();
}

describe.each([
  ['the real notifier', real],
  ['the in-memory notifier', inMemory],
])('the Notifier contract, on %s', (_name, create) => {
  beforeEach(() => open(create));

  test('lists a pending alert exactly as it was given', async () => {
    const alert = { id: 'turn:1', at: NOW + 200, title: 'Turn over', body: '50 % “done” ☀️' };
    await notifier.schedule(alert.id, alert.at, alert.title, alert.body);
    expect(await notifier.pending()).toEqual([alert]);
  });

  test('delivers an alert within a second of its time, and never before it', async () => {
    await notifier.schedule('turn:1', NOW + MINUTE, 'Turn', 'Now');
    wait(MINUTE - 1);
    expect(phone.arrived()).toEqual([]);
    wait(SECOND);
    expect(phone.arrived()).toEqual(['turn:1']);
    expect(await notifier.pending()).toEqual([]);
  });

  test.each([-MINUTE, 0, 200])('delivers an alert that is %d ms ahead at once', async (ahead) => {
    await notifier.schedule('go-inside:1', NOW + ahead, 'Go inside', 'Now');
    wait(2 * SECOND);
    expect(phone.arrived()).toEqual(['go-inside:1']);
  });

  test('replaces an alert of the same id', async () => {
    await notifier.schedule('reapply:1', NOW + MINUTE, 'Reapply', 'Soon');
    await notifier.schedule('reapply:1', NOW + 9 * MINUTE, 'Reapply', 'Later');
    wait(2 * MINUTE);
    expect(phone.arrived()).toEqual([]);
    expect(await notifier.pending()).toMatchObject([{ at: NOW + 9 * MINUTE, body: 'Later' }]);
  });

  test('cancels one alert, and ignores an unknown id', async () => {
    await notifier.schedule('turn:1', NOW + MINUTE, 'Turn', 'First');
    await notifier.schedule('turn:2', NOW + MINUTE, 'Turn', 'Second');
    await notifier.cancel('turn:1');
    await notifier.cancel('turn:3');
    expect(await notifier.pending()).toMatchObject([{ id: 'turn:2' }]);
  });

  test('cancels all, arrived alerts included', async () => {
    await notifier.schedule('turn:1', NOW + MINUTE, 'Turn', 'First');
    await notifier.schedule('turn:2', NOW + 9 * MINUTE, 'Turn', 'Second');
    wait(2 * MINUTE);
    await notifier.cancelAll();
    expect([await notifier.pending(), phone.arrived()]).toEqual([[], []]);
  });

  test('rejects when the system refuses an alert', async () => {
    phone.set({ failing: true });
    await expect(notifier.schedule('turn:1', NOW + MINUTE, 'Turn', 'Now')).rejects.toThrow();
  });

  test.each(['granted', 'denied'])('is undetermined until asked, then %s', async (answer) => {
    phone.set({ answer });
    expect(await notifier.permission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe(answer);
    expect(await notifier.permission()).toBe(answer);
  });

  test('reports each tap once, the one that launched the app included', () => {
    const [first, second] = [jest.fn(), jest.fn()];
    phone.tap('go-inside:1');
    const leave = notifier.onTap(first);
    phone.tap('turn:1');
    leave();
    notifier.onTap(second)();
    phone.tap('turn:2');
    expect([first.mock.calls, second.mock.calls]).toEqual([[['go-inside:1'], ['turn:1']], []]);
  });
});

describe('the real notifier', () => {
  beforeEach(() => open(real));

  test.each([
    ['go-inside:1', 'safety', 'timeSensitive'],
    ['test', 'safety', 'timeSensitive'],
    ['window:2027-06-15', 'daily', 'active'],
  ])('sends %s on the %s channel as %s', async (id, channelId, interruptionLevel) => {
    await notifier.schedule(id, NOW + MINUTE, 'Title', 'Body');
    expect(centre.scheduled.get(id)).toMatchObject({
      content: { interruptionLevel, sound: true },
      trigger: { type: 'date', channelId },
    });
    expect(centre.channels.has(channelId)).toBe(Platform.OS === 'android');
  });

  test('shows an alert in the foreground, with sound and haptics', async () => {
    await notifier.schedule('turn:1', NOW + MINUTE, 'Turn', 'Now');
    wait(2 * MINUTE);
    await jest.advanceTimersByTimeAsync(0);
    expect(centre.shown.get('turn:1')).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  if (Platform.OS === 'android') {
    test('counts a blocked safety channel as refused permission', async () => {
      await notifier.requestPermission();
      expect(centre.channels.get('safety').importance).toBe(AndroidImportance.HIGH);
      centre.channels.get('safety').importance = AndroidImportance.NONE;
      expect(await notifier.permission()).toBe('denied');
    });
  }
});
