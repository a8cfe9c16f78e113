import { clockLabel } from '@apricate/rules';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ReactNode } from 'react';
import { useReapplyDue } from '@/lib/useReapplyDue';
import { useHour12, useNow, useStores } from '@/stores/hooks';
import { Notice } from './Notice';

/** The minutes count on the SPF, so sunscreen that has worn off is named before a start. */
export function SunscreenDueNotice(): ReactNode {
  const { sunscreen } = useStores();
  const [due, now, hour12] = [useReapplyDue(), useNow(), useHour12()];
  if (due === null || due > now) return null;
  return (
    <Notice
      icon={SprayCan}
      tone="warning"
      title="Reapply before you start"
      text={`Your sunscreen was due at ${clockLabel(due, hour12)}, and the numbers count on a fresh layer.`}
      action={{ label: 'Reapplied', onPress: sunscreen.apply }}
    />
  );
}
