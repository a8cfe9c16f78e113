import {
  dayLabel,
  durationLabel,
  riskLevel,
  type Session,
  sessionMinutes,
  sessionPeakUv,
  uvLabel,
} from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge, TONES } from '@/components/Icon';
import { RowGroup } from '@/components/Rows';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { countLabel, pctLabel, SESSION_NAMES } from '@/lib/format';
import { useDate, useHour12, useStores } from '@/stores/hooks';
import type { LogDay } from '../hooks/useLogDays';
import { SESSION_ICONS, timesLabel } from './session-look';

const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactNode {
  const { navigate } = useNavigation();
  const { id, type, note, riskPct, vitDIu } = session;
  const uv = sessionPeakUv(session);
  const sun = uv === null ? [] : [`UV\u00a0${uvLabel(uv)}`, `~${countLabel(vitDIu)}\u00a0IU`];
  const facts = [timesLabel(session, useHour12()), ...sun].join(' · ');
  const tooMuch = riskLevel(riskPct) === 'head-inside';
  return (
    <Tappable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => navigate('LoggedSession', { id })}
    >
      <IconBadge of={SESSION_ICONS[type]} tone={tooMuch ? 'danger' : 'accent'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {SESSION_NAMES[type]}
          </Text>
          <Text variant="strong" className="tabular-nums">
            {durationLabel(sessionMinutes(session))}
          </Text>
        </View>
        <Text variant="note">{facts}</Text>
        {tooMuch && (
          <Text variant="note" className={TONES.danger.text}>
            Burn risk reached {pctLabel(riskPct)}
          </Text>
        )}
        {note !== '' && (
          <Text variant="note" numberOfLines={1} className="text-foreground">
            {note}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

/** One day of the log. Its records are read only once it is about to be seen. */
export function DayGroup({ date, keys }: LogDay): ReactNode {
  const [{ log }, today] = [useStores(), useDate()];
  return (
    <View className="pb-4">
      <RowGroup title={dayLabel(date, today)}>
        {keys
          .flatMap((key) => log.read(key) ?? [])
          // Keyed by position, so that the list can reuse the rows for another day.
          .map((session, index) => (
            <SessionRow key={index} session={session} />
          ))}
      </RowGroup>
    </View>
  );
}
