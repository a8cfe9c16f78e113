import { EXTRA_MAX_MIN, type LiveSession, wasCloudy } from '@apricate/rules';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { NumberSheet } from '@/components/Number.sheet';
import { Row, RowGroup, SwitchRow } from '@/components/Rows';
import { useSheet } from '@/lib/useSheet';
import { useNow, useStores } from '@/stores/hooks';
import { ShortenSessionRow } from './ShortenSessionRow';

/** For when the day went otherwise than the timer assumed. */
export function Corrections({ session }: { session: LiveSession }): ReactNode {
  const { amend } = useStores().session;
  const now = useNow();
  const [show, sheet] = useSheet();
  const { extraMin, sunCameOut } = session;
  return (
    <>
      <RowGroup>
        <Row
          icon={ClockPlus}
          title="I stayed out longer"
          value={extraMin ? `+${extraMin} min` : undefined}
          onPress={show}
        />
        {session.type === 'outside' && <ShortenSessionRow session={session} />}
        {wasCloudy(session, now) && (
          <SwitchRow
            icon={CloudSun}
            title="The sun came out"
            note="Count it as a clear sky"
            value={sunCameOut}
            onChange={(value) => amend({ sunCameOut: value })}
          />
        )}
      </RowGroup>
      <NumberSheet
        {...sheet}
        title="I stayed out longer"
        note="The extra time counts toward today's burn risk."
        label="Extra minutes"
        field={{ min: 0, max: EXTRA_MAX_MIN, unit: 'min' }}
        value={extraMin || null}
        onSave={(value) => amend({ extraMin: value })}
      />
    </>
  );
}
