import { type LiveSession, resumeBlock } from '@apricate/rules';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Square from 'lucide-react-native/icons/square';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { ReactNode } from 'react';
import { AlertsNotice } from '@/components/AlertsNotice';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { UnsavedNotice } from '@/components/UnsavedNotice';
import { DetailLayout } from '@/layouts/Detail.layout';
import { SESSION_NAMES } from '@/lib/format';
import { useNow, useStores } from '@/stores/hooks';
import { ComingUp } from './components/ComingUp';
import { CountdownCard } from './components/CountdownCard';
import { TimerNotice } from './components/TimerNotice';

export function TimerScreen({ session }: { session: LiveSession }): ReactNode {
  const { session: actions, sunscreen } = useStores();
  const now = useNow();
  const footer = (
    <ButtonRow>
      {session.pausedAt === null ? (
        <PillButton label="Pause" icon={Pause} large className="grow" onPress={actions.pause} />
      ) : (
        <PillButton
          label="Resume"
          icon={Play}
          large
          className="grow"
          disabled={resumeBlock(session, now) !== null}
          onPress={actions.resume}
        />
      )}
      <PillButton label="End" icon={Square} variant="tertiary" large className="grow" onPress={actions.end} />
    </ButtonRow>
  );

  return (
    <DetailLayout title={SESSION_NAMES[session.type]} footer={footer}>
      <TimerNotice session={session} />
      <AlertsNotice />
      <UnsavedNotice />
      <CountdownCard session={session} />
      {session.type !== 'sunbed' && (
        <ButtonRow>
          <PillButton
            label="Reapplied"
            icon={SprayCan}
            variant="tertiary"
            className="grow"
            onPress={actions.reapply}
          />
          <PillButton
            label="Swam"
            icon={WavesLadder}
            variant="tertiary"
            className="grow"
            onPress={sunscreen.swim}
          />
        </ButtonRow>
      )}
      <ComingUp session={session} />
    </DetailLayout>
  );
}
