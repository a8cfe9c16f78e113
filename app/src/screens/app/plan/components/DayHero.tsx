import { conditionsAt, dayLabel, type Outlook, PLAN_DAYS, type PlanDay } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { Sky } from '@/components/Sky';
import { Text } from '@/components/Text';
import { spfLabel } from '@/lib/format';
import { useProfile } from '@/stores/hooks';
import type { PlanView } from '../hooks/usePlan';
import { MOVED_TEXTS, useDayLook } from './day-look';

interface Props extends Pick<PlanView, 'today' | 'tooStrong'> {
  day: PlanDay;
  /** From 1. */
  number: number;
  outlook: Outlook;
  zone: string | undefined;
}

/** The day in hand, under the sky that its session will have. */
export function DayHero({ day, number, today, tooStrong, outlook, zone }: Props): ReactNode {
  const [{ navigate }, { defaultSpf }] = [useNavigation(), useProfile()];
  const { title, note } = useDayLook(day);
  const { session, state, minutes } = day;
  const label = `${dayLabel(day.date, today)} · day ${number} of ${PLAN_DAYS}`;
  const cloudPct = session ? conditionsAt(outlook, session.from).cloudPct : state === 'too-weak' ? 100 : 0;
  return (
    <View className="gap-4 overflow-hidden rounded-3xl bg-[#0b55b4] p-3">
      <Sky
        sunHeight={session || state === 'live' || state === 'too-strong' ? 1 : 0.14}
        cloudPct={cloudPct ?? 0}
      />
      <View accessible role="group" aria-label={`${label}: ${title}. ${note}`} className="min-h-32 px-2 pt-2">
        <Text variant="label" maxFontSizeMultiplier={1} className="text-white">
          {label}
        </Text>
        <Text
          variant="display"
          className={cn('text-white', session ? 'text-[44px] leading-13' : 'text-[32px] leading-11')}
        >
          {title}
        </Text>
        <Text variant="figure" className="w-3/5 font-semibold text-base text-white">
          {note}
        </Text>
        {session && (
          <Text variant="note" className="text-white">
            {spfLabel(defaultSpf)}
            {zone && ` · ${zone}`}
          </Text>
        )}
      </View>
      <View className="gap-3 rounded-[20px] bg-[#04102c]/70 p-3.5">
        <View className="gap-1">
          {session?.moved && (
            <Text variant="strong" className="text-white">
              {MOVED_TEXTS[session.moved]}
            </Text>
          )}
          <Text className="text-white">{day.tip}</Text>
        </View>
        {session && day.date === today && (
          <PillButton
            label={tooStrong ? 'Too strong for now' : 'Start session'}
            disabled={tooStrong}
            icon={tooStrong ? undefined : Play}
            large
            onPress={() => navigate('SessionSetup', { minutes })}
          />
        )}
        {state === 'live' && <PillButton label="Open the session" large onPress={() => navigate('Timer')} />}
      </View>
    </View>
  );
}
