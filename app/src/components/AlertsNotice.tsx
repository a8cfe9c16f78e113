import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/hooks';
import { Notice } from './Notice';

/** Says so when no alert will sound, with the way to change that. */
export function AlertsNotice(): ReactNode {
  const { alerts, ports } = useStores();
  const { permission, failed } = useStore(alerts);
  if (permission === 'denied' || permission === 'undetermined') {
    const action =
      permission === 'denied'
        ? { label: 'Open settings', onPress: ports.device.openSettings }
        : { label: 'Allow notifications', onPress: alerts.request };
    const text = 'Notifications are off, so you will have to watch the time yourself.';
    return <Notice icon={BellOff} tone="warning" title="No alert will sound" text={text} action={action} />;
  }
  const text = 'Your phone did not accept them. Watch the time yourself while Apricate keeps trying.';
  return failed && <Notice icon={BellOff} tone="danger" title="Alerts could not be set" text={text} />;
}
