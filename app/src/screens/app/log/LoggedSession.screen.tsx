import { dayLabel, durationLabel, MINUTE, type Session } from '@apricate/rules';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Row, RowGroup } from '@/components/Rows';
import { SessionFigures } from '@/components/SessionFigures';
import { ShadePicker } from '@/components/ShadePicker';
import { StateCard } from '@/components/StateCard';
import { DetailLayout } from '@/layouts/Detail.layout';
import { SESSION_NAMES, spfLabel } from '@/lib/format';
import type { ScreenProps } from '@/lib/routes';
import { useAttempt } from '@/lib/useAttempt';
import { useDate, useHour12, useProfile, useStores } from '@/stores/hooks';
import { NoteCard } from './components/NoteCard';
import { timesLabel } from './components/session-look';
import { useDeleteSession } from './hooks/useDeleteSession';

function Facts({ session }: { session: Session }): ReactNode {
  const { spf, reappliedAt, placeName, safeMin } = session;
  const pausedMin = Math.round(session.pausedMs / MINUTE);
  const reapplied = reappliedAt.length > 0 ? `Reapplied ${reappliedAt.length}×` : undefined;
  return (
    <RowGroup>
      {placeName !== null && <Row icon={MapPin} title="Place" value={placeName} />}
      <Row icon={SprayCan} title="Protection" value={spfLabel(spf)} note={reapplied} />
      {safeMin !== null && <Row icon={Timer} title="Timer set for" value={durationLabel(safeMin)} />}
      {pausedMin > 0 && <Row icon={Pause} title="Paused" value={durationLabel(pausedMin)} />}
    </RowGroup>
  );
}

export function LoggedSessionScreen({ navigation, route }: ScreenProps<'LoggedSession'>): ReactNode {
  const [{ log }, { skinType }, today, hour12] = [useStores(), useProfile(), useDate(), useHour12()];
  const [attempt, deleteSession] = [useAttempt(), useDeleteSession()];
  const key = useStore(log).find((each) => each.endsWith(`/${route.params.id}`));
  // A deleted session stays on screen while the screen slides away.
  const [deleted, setDeleted] = useState<Session | null>(null);
  const session = key ? log.read(key) : deleted;
  if (!session) {
    return (
      <DetailLayout title="Session">
        <StateCard
          icon={NotebookPen}
          title="This session is not in your log"
          text="It may have been deleted."
        />
      </DetailLayout>
    );
  }

  const edit = (change: Partial<Session>): Promise<boolean> =>
    attempt(() => log.save({ ...session, ...change }));
  const remove = async (): Promise<void> => {
    setDeleted(session);
    if (key && (await deleteSession(session))) navigation.goBack();
  };

  return (
    <DetailLayout title={SESSION_NAMES[session.type]}>
      <Card title={dayLabel(session.date, today)} note={timesLabel(session, hour12)}>
        <SessionFigures session={session} />
      </Card>
      <Facts session={session} />
      <Card title="Your shade afterwards">
        <ShadePicker
          label="Your shade afterwards"
          skinType={skinType}
          value={session.shade}
          onChange={(shade) => void edit({ shade: shade === session.shade ? null : shade })}
        />
      </Card>
      <NoteCard note={session.note} onSave={(note) => edit({ note })} />
      <PillButton label="Delete session" icon={Trash} variant="danger-soft" onPress={remove} />
    </DetailLayout>
  );
}
