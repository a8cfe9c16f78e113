import { isDailyAlert, SECOND } from '@apricate/rules';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationChannelInput,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission } from '@/ports';
import { permissionOf } from './permission';

/** Android fixes a channel's importance and vibration when it is first made. To change them, take a new id. */
const CHANNELS: Record<'safety' | 'daily', NotificationChannelInput> = {
  safety: {
    name: 'Sun safety',
    description: 'When to turn, reapply and go inside',
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
  },
  daily: {
    name: 'Daily forecast',
    description: 'The best window, and very high UV',
    importance: AndroidImportance.DEFAULT,
  },
};

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)),
  );
}

/** Android drops an alert whose time has passed. iOS refuses it, and cuts a time down to the whole second. */
function deliveryTime(at: number): number {
  return Math.ceil(Math.max(at, Date.now() + SECOND) / SECOND) * SECOND;
}

async function isSafetyChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync('safety'))?.importance === AndroidImportance.NONE;
}

async function permission(): Promise<Permission> {
  return (await isSafetyChannelOff()) ? 'denied' : permissionOf(await getPermissionsAsync());
}

function showInForeground(): void {
  setNotificationHandler({
    async handleNotification({ request }) {
      const { Success, Warning } = NotificationFeedbackType;
      notificationAsync(isDailyAlert(request.identifier) ? Success : Warning).catch(console.error);
      return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
    },
  });
}

export function createNotifier(): Notifier {
  let hasChannels = false;
  showInForeground();

  async function ensureChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  return {
    async schedule(id, at, title, body) {
      const daily = isDailyAlert(id);
      await ensureChannels();
      await scheduleNotificationAsync({
        identifier: id,
        // The time rides along, as iOS lists a pending alert with its delay only.
        content: {
          title,
          body,
          data: { at },
          sound: true,
          interruptionLevel: daily ? 'active' : 'timeSensitive',
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: deliveryTime(at),
          channelId: daily ? 'daily' : 'safety',
        },
      });
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    pending: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
        id: identifier,
        at: Number(content.data?.at),
        title: content.title ?? '',
        body: content.body ?? '',
      })),
    permission,
    async requestPermission() {
      // Android asks only on behalf of an app that has a channel.
      await ensureChannels();
      const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === 'granted' ? permission() : 'denied';
    },
    onTap(listener) {
      function report({ notification }: NotificationResponse): void {
        // The system keeps the last tap, and would hand it to the next listener too.
        clearLastNotificationResponse();
        listener(notification.request.identifier);
      }
      const subscription = addNotificationResponseReceivedListener(report);
      const launchedBy = getLastNotificationResponse();
      if (launchedBy) report(launchedBy);
      return () => subscription.remove();
    },
  };
}
