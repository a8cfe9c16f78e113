import { GRACE_DAYS } from '@apricate/rules';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { useStores } from '@/stores/hooks';
import { termDate } from './terms';

/** Tells someone who had Premium why they are at the paywall. */
export function LapsedNotice(): ReactNode {
  const { premium } = useStores();
  const [answer, unreachable] = [useStore(premium), useStore(premium.unreachable)];
  if (answer?.premium && unreachable) {
    return (
      <Notice
        icon={CloudOff}
        tone="warning"
        title="Couldn't confirm your subscription"
        text={`Premium works offline for ${GRACE_DAYS} days. Go online and it comes back by itself.`}
      />
    );
  }
  if (!answer?.expiresAt || answer.premium) return null;
  return (
    <Notice
      icon={Info}
      title={`Premium ended on ${termDate(answer.expiresAt)}`}
      text="Nothing has been deleted from this phone."
    />
  );
}
