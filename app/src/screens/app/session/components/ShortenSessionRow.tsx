import { elapsedMs, type LiveSession, MINUTE, truncateSession } from '@apricate/rules';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { NumberSheet } from '@/components/Number.sheet';
import { Row } from '@/components/Rows';
import { useSheet } from '@/lib/useSheet';
import { useNow, useStores } from '@/stores/hooks';

/** Corrects an ended session whose timer kept running after the user went indoors. */
export function ShortenSessionRow({ session }: { session: LiveSession }): ReactNode {
  const { applyTransition } = useStores().session;
  const now = useNow();
  const [openSheet, sheet] = useSheet();
  const timedMinutes = Math.ceil(elapsedMs(session, now) / MINUTE) - session.extraMin;
  return (
    <>
      <Row icon={House} title="I went in earlier" onPress={openSheet} />
      <NumberSheet
        {...sheet}
        title="I went in earlier"
        note="Forgot to end it? Enter how long you were really in the sun."
        label="Minutes in the sun"
        field={{ min: 0, max: timedMinutes, unit: 'min' }}
        value={null}
        onSave={(minutes) => applyTransition((current) => truncateSession(current, minutes * MINUTE))}
      />
    </>
  );
}
