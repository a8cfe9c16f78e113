import { clockLabel, dateLabel, type Plan, type PlanDay, uvLabel } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Figures } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Sheet, type SheetControl } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAttempt } from '@/lib/useAttempt';
import { useHour12, useStores } from '@/stores/hooks';
import { MOVED_TEXTS, spanLabel, useDayLook } from './day-look';

interface Props extends SheetControl {
  plan: Plan;
  day: PlanDay;
  today: string;
}

export function DaySheet({ plan, day, today, ...sheet }: Props): ReactNode {
  const [stores, attempt, hour12, { navigate }] = [useStores(), useAttempt(), useHour12(), useNavigation()];
  const { note, ...look } = useDayLook(day);
  const { date, state, session, offset } = day;
  const others = plan.skipped.filter((each) => each !== date);

  async function setSkipped(skipped: string[]): Promise<void> {
    if (await attempt(() => stores.plan.save({ ...plan, skipped }))) sheet.onClose();
  }

  function addToLog(): void {
    sheet.onClose();
    navigate('PastSession', { date });
  }

  return (
    <Sheet {...sheet} title={dateLabel(date, 'EEEE d MMMM')}>
      {session ? (
        <>
          <Figures
            items={[
              { icon: Clock, label: 'Start', value: clockLabel(session.from, hour12, offset) },
              { icon: Hourglass, label: 'Length', value: look.title },
              { icon: Sun, label: 'UV up to', value: uvLabel(session.peakUv) },
            ]}
          />
          <Text className="text-muted">
            {session.moved && `${MOVED_TEXTS[session.moved]}. `}
            The window with UV from 3 to 6 is {spanLabel(session.window, hour12, offset)}.
            {day.estimate && ' This is an estimate for a clear sky, until the forecast reaches this day.'}
          </Text>
        </>
      ) : (
        <Notice {...look} text={note} />
      )}
      {date >= today && <Notice icon={Lightbulb} tone="accent" title="Tip" text={day.tip} />}
      {date <= today && state !== 'done' && state !== 'live' && (
        <PillButton label="I tanned without the timer" variant="tertiary" onPress={addToLog} />
      )}
      {session && (
        <PillButton label="Skip this day" variant="tertiary" onPress={() => setSkipped([...others, date])} />
      )}
      {state === 'skipped' && date >= today && (
        <PillButton label="Plan this day again" onPress={() => setSkipped(others)} />
      )}
    </Sheet>
  );
}
