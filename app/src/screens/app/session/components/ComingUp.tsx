import { breakTimes, clockLabel, type LiveSession, LONGEST_DAY, plannedEnd } from '@apricate/rules';
import GlassWater from 'lucide-react-native/icons/glass-water';
import House from 'lucide-react-native/icons/house';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row, RowGroup } from '@/components/Rows';
import { useReapplyDue } from '@/lib/useReapplyDue';
import { useHour12, useProfile, useStores } from '@/stores/hooks';

/** The first of some instants that is still ahead. It redraws only when that one passes. */
function useNext(times: number[]): number | undefined {
  return useStore(useStores().clock, ({ second }) => times.find((at) => at > second));
}

export function ComingUp({ session }: { session: LiveSession }): ReactNode {
  const [hour12, { alerts }, due] = [useHour12(), useProfile(), useReapplyDue()];
  const turn = useNext(breakTimes(session, session.turnIntervalMin));
  const water = useNext(breakTimes(session, session.waterIntervalMin));
  const reapply = useNext(due === null ? [] : [due]);
  const end = plannedEnd(session);
  const when = (at?: number): string =>
    session.pausedAt !== null ? 'Paused' : at ? clockLabel(at, hour12) : 'No more';
  const silent = (on: boolean): string | undefined => (on ? undefined : 'Alert is off in Settings');

  return (
    <RowGroup>
      {session.turnIntervalMin !== null && (
        <Row icon={RefreshCw} title="Next turn" value={when(turn)} note={silent(alerts.turn)} />
      )}
      {session.type !== 'sunbed' && (
        <Row
          icon={SprayCan}
          title="Next reapply"
          danger={due !== null && !reapply}
          value={reapply ? clockLabel(reapply, hour12) : due === null ? 'No sunscreen' : 'Due now'}
          note={silent(alerts.reapply)}
        />
      )}
      {session.waterIntervalMin !== null && alerts.water && (
        <Row icon={GlassWater} title="Next water break" value={when(water)} />
      )}
      {session.limitMs !== null && (
        <Row icon={House} title={session.type === 'sun' ? 'Go inside' : 'Ends'} value={when(end)} />
      )}
      {session.limitMs === null && end < session.startAt + LONGEST_DAY && (
        <Row icon={Sunset} title="Ends at sunset" value={clockLabel(end, hour12)} />
      )}
    </RowGroup>
  );
}
