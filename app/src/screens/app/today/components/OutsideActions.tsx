import { type Outlook, outsideBlock, skyBlock, uvAt } from '@apricate/rules';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { BLOCK_TEXTS } from '@/lib/offer';
import { useSheet } from '@/lib/useSheet';
import { useLiveSession, useNow } from '@/stores/hooks';
import { OutsideSheet } from './Outside.sheet';

/** The high-UV banner, and the way to be looked after without tanning. */
export function OutsideActions({ outlook: { curve } }: { outlook: Outlook }): ReactNode {
  const now = useNow();
  const [show, sheet] = useSheet();
  const canStart = useLiveSession()?.end !== null && !outsideBlock(curve, now);
  const action = canStart ? { label: "I'm outside anyway", icon: Footprints, onPress: show } : undefined;
  return (
    <>
      {skyBlock(uvAt(curve, now)) === 'too-strong' ? (
        <Notice icon={TriangleAlert} tone="danger" {...BLOCK_TEXTS['too-strong']} action={action} />
      ) : (
        action && <PillButton variant="tertiary" {...action} />
      )}
      <OutsideSheet {...sheet} />
    </>
  );
}
