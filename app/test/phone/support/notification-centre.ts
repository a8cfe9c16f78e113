import { DeviceEventEmitter, Platform } from 'react-native';

// The native half of expo-notifications, modelled on its Swift and Kotlin sources. Its JavaScript half runs as it is.

const isAndroid = Platform.OS === 'android';
const fresh = () => ({
  status: 'undetermined',
  answer: 'granted',
  failing: false,
  channels: new Map(),
  scheduled: new Map(),
  delivered: [],
  /** How the app asked for each alert to be shown in the foreground. */
  shown: new Map(),
  lastTap: null,
});

const dueAt = ({ timestamp }) => (isAndroid ? timestamp : Math.floor(timestamp / 1000) * 1000);

function listed({ identifier, content: { data, ...content }, trigger }) {
  return isAndroid
    ? { identifier, content: { ...content, dataString: JSON.stringify(data) }, trigger }
    : { identifier, content: { ...content, data }, trigger: { type: 'timeInterval' } };
}

function permissions() {
  const { status } = centre;
  return {
    status: isAndroid && status === 'undetermined' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  };
}

export const centre = {
  ...fresh(),
  reset: () => Object.assign(centre, fresh()),
  /** Delivers what is due. */
  fire() {
    for (const request of centre.scheduled.values()) {
      if (dueAt(request.trigger) > Date.now()) continue;
      centre.scheduled.delete(request.identifier);
      centre.delivered.push(request.identifier);
      const notification = { request: listed(request) };
      DeviceEventEmitter.emit('onHandleNotification', { id: request.identifier, notification });
    }
  },
  tap(identifier) {
    centre.lastTap = { notification: { request: { identifier, content: {} } } };
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', centre.lastTap);
  },
};

const events = { addListener() {}, removeListeners() {} };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const isPast = dueAt(trigger) <= Date.now();
      if (centre.failing || (isPast && !isAndroid)) throw new Error('Failed to schedule notification.');
      if (isPast) centre.scheduled.delete(identifier);
      else centre.scheduled.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()].map(listed),
    cancelScheduledNotificationAsync: async (identifier) => void centre.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => void (centre.delivered = []) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, { ...channel }),
    getNotificationChannelAsync: async (id) => centre.channels.get(id) ?? null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      if (centre.status === 'undetermined') centre.status = centre.answer;
      return permissions();
    },
  },
  ExpoNotificationsEmitter: {
    ...events,
    getLastNotificationResponse: () => centre.lastTap,
    clearLastNotificationResponse: () => void (centre.lastTap = null),
  },
  ExpoNotificationsHandlerModule: {
    ...events,
    handleNotificationAsync: async (id, behaviour) => void centre.shown.set(id, behaviour),
  },
});
