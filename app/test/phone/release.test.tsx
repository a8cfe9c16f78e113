import { HOUR, MINUTE, SECOND } from '@apricate/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState, Platform } from 'react-native';
import { createFakeServer } from '../../../dev/stand-ins/fake-server';
import { ANDROID_WIDGETS, widgetSays } from './support/home-screen';
import { centre } from './support/notification-centre';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-location', () => {
  let status = 'undetermined';
  return {
    Accuracy: { Low: 2 },
    getForegroundPermissionsAsync: jest.fn(async () => ({ status, canAskAgain: true })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: (status = 'granted') })),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 14.69281, longitude: -17.44672 } })),
  };
});

const START = Date.parse('2027-06-15T10:00Z');
const weather = { uv: 6 };
const server = jest.fn((url, init) => createFakeServer({ weather }, Date.now)(url, init));

const settle = (task) => act(() => Promise.all([task?.(), jest.advanceTimersByTimeAsync(SECOND)]));
const locationCalls = () =>
  Object.values(Location).flatMap((each) => (jest.isMockFunction(each) ? each.mock.calls : []));

async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole(/^(button|radio)$/, { name }));
    await settle();
  }
}

async function moveTo(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await settle();
}

test('the release entry reaches a running timer, and keeps alerts and widgets right in the background', async () => {
  jest.useFakeTimers({ now: START });
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  globalThis.fetch = server;
  const registerRoot = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadless = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  // The system starts the app for its background task, before anyone has onboarded.
  AppState.currentState = 'background';
  jest.requireActual('../../index');
  const [taskName, backgroundTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
  await settle(backgroundTask);
  expect(widgetSays()).toBe('Open Apricate to see the UV now');
  expect(locationCalls()).toEqual([]);

  const Root = registerRoot.mock.lastCall[1]();
  render(<Root />);
  await moveTo('active');
  await press('I accept', /^Type II /, 'Continue', 'No sunscreen', 'Continue');
  await press('Allow location', 'Allow notifications');
  expect(server.mock.lastCall[0]).toBe('https://api.example.com/forecast?lat=14.69&lon=-17.45');
  expect(screen.getByLabelText('UV index 6.0, High')).toBeOnTheScreen();
  expect(widgetSays()).toMatch(/^My location: UV index 6.0, High/);

  await press('Start session');
  const startedAt = Math.ceil(Date.now() / SECOND) * SECOND;
  await press('Start 18 min');
  expect(screen.getByText('17:59')).toBeOnTheScreen();
  const minutesUntil = (kind) =>
    [...centre.scheduled.values()]
      .filter(({ identifier }) => identifier.startsWith(`${kind}:`))
      .map(({ content, trigger }) => {
        expect([trigger.channelId, content.interruptionLevel]).toEqual(['safety', 'timeSensitive']);
        return (trigger.timestamp - startedAt) / MINUTE;
      });
  expect([minutesUntil('turn'), minutesUntil('go-inside')]).toEqual([[5, 10, 15], [18]]);

  // Leaving the timer keeps the session, and a tap on its alert leads back.
  await press('Back');
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  act(() => centre.tap([...centre.scheduled.keys()].find((id) => id.startsWith('turn:'))));
  await press('Pause');
  expect([minutesUntil('turn'), minutesUntil('go-inside')]).toEqual([[], []]);

  await moveTo('background');
  const calls = locationCalls().length;
  weather.uv = 9;
  jest.setSystemTime(START + HOUR);
  await settle(backgroundTask);
  expect(widgetSays()).toMatch(/UV index 9.0, Very high.*updated 11:00/);
  expect(centre.scheduled.get('high-uv:2027-06-15').trigger.channelId).toBe('daily');

  if (Platform.OS === 'android') {
    const widgetTask = registerHeadless.mock.lastCall[1]();
    weather.uv = 4;
    jest.setSystemTime(START + 2 * HOUR);
    await settle(() => widgetTask({ widgetAction: 'WIDGET_UPDATE', ...ANDROID_WIDGETS.UvNow }));
    expect(widgetSays()).toMatch(/UV index 4.0, Moderate.*updated 12:00/);
  }
  expect(locationCalls()).toHaveLength(calls);
});
