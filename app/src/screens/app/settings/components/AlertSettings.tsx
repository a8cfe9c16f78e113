import type { Profile } from '@apricate/rules';
import { useToast } from 'heroui-native/toast';
import BellRing from 'lucide-react-native/icons/bell-ring';
import GlassWater from 'lucide-react-native/icons/glass-water';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row, RowGroup, SwitchRow } from '@/components/Rows';
import { useAttempt } from '@/lib/useAttempt';
import { useEditProfile } from '@/lib/useEditProfile';
import { TEST_ALERT_SECONDS } from '@/stores/alerts.store';
import { useProfile, useStores } from '@/stores/hooks';

const TOGGLES = [
  { name: 'window', icon: Sunrise, title: 'Best window opens' },
  { name: 'highUv', icon: TriangleAlert, title: 'UV too strong' },
  { name: 'turn', icon: RefreshCw, title: 'Turn over' },
  { name: 'reapply', icon: SprayCan, title: 'Reapply sunscreen' },
  { name: 'water', icon: GlassWater, title: 'Water breaks' },
] as const;

/** Without permission every toggle is off. The person's own choices come back once it is given. */
export function AlertSettings(): ReactNode {
  const { alerts, ports } = useStores();
  const permission = useStore(alerts, (state) => state.permission);
  const [profile, edit, attempt, { toast }] = [useProfile(), useEditProfile(), useAttempt(), useToast()];

  async function allowed(): Promise<boolean> {
    if (permission === 'granted') return true;
    const answer = await alerts.request();
    if (permission === 'denied' && answer === 'denied') ports.device.openSettings();
    return answer === 'granted';
  }

  async function toggle(name: keyof Profile['alerts'], on: boolean): Promise<void> {
    if ((await edit({ alerts: { ...profile.alerts, [name]: on } })) && on) await allowed();
  }

  async function sendTest(): Promise<void> {
    if ((await allowed()) && (await attempt(alerts.sendTest, 'The alert could not be set'))) {
      toast.show(`Lock your phone. It arrives in ${TEST_ALERT_SECONDS} seconds.`);
    }
  }

  return (
    <RowGroup title="Alerts">
      {TOGGLES.map(({ name, ...row }) => (
        <SwitchRow
          key={name}
          {...row}
          value={permission === 'granted' && profile.alerts[name]}
          onChange={(on) => void toggle(name, on)}
        />
      ))}
      <Row
        icon={BellRing}
        title="Send a test alert"
        note={
          permission === 'granted'
            ? 'Alerts to go inside are always on'
            : 'Notifications are off for Apricate'
        }
        onPress={sendTest}
      />
    </RowGroup>
  );
}
