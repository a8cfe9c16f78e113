import { dayAt, durationLabel, goalAdvice, type GoalObstacle, placeClock } from '@apricate/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { zoneLabel } from '@/components/ForecastCredit';
import { Notice } from '@/components/Notice';
import { spfLabel } from '@/lib/format';
import { BLOCK_TEXTS, useOffer } from '@/lib/offer';
import { useForecast, useHour12, useLiveSession, usePlace, useProfile } from '@/stores/hooks';

const NO_EXTRA_SUN_TEXT = 'There is no need to stay out longer for your goal.';

const NOTICES: Record<'reached' | GoalObstacle, ComponentProps<typeof Notice>> = {
  reached: {
    icon: CircleCheck,
    tone: 'success',
    title: "You have today's vitamin D",
    text: 'You need no more sun for it.',
  },
  'no-uv': {
    icon: CloudOff,
    title: 'No UV forecast for the rest of today',
    text: 'Load it on Today to see how much sun your goal takes.',
  },
  'too-weak': {
    icon: CloudSun,
    title: 'The sun is too weak for much vitamin D today',
    text: `UV stays under 3 all day. ${NO_EXTRA_SUN_TEXT}`,
  },
  past: {
    icon: CloudSun,
    title: 'The sun is now too weak for much vitamin D',
    text: `UV stays under 3 for the rest of today. ${NO_EXTRA_SUN_TEXT}`,
  },
  'too-strong': {
    icon: TriangleAlert,
    tone: 'danger',
    title: 'UV is too strong right now',
    text: 'Keep to the shade, and look again when it is under 8.',
  },
  'used-up': { icon: Hourglass, title: BLOCK_TEXTS['used-up'].title, text: NO_EXTRA_SUN_TEXT },
  'beyond-safe': {
    icon: Hourglass,
    title: 'Your goal takes more sun than is safe today',
    text: NO_EXTRA_SUN_TEXT,
  },
};

/** What today's sun can still do for the goal. */
export function GoalNotice({ totalIu }: { totalIu: number }): ReactNode {
  const [{ vitDGoalIu, defaultSpf }, live, hour12] = [useProfile(), useLiveSession(), useHour12()];
  const { outlook, loading } = useForecast(usePlace());
  const { exposure } = useOffer(live?.end === null && live.type !== 'sunbed' ? live.spf : defaultSpf);
  const { now, spf } = exposure;
  const advice = goalAdvice(vitDGoalIu - totalIu, exposure, outlook ? dayAt(outlook, now) : undefined);
  if (advice.kind === 'no-uv' && loading) return null;
  if (advice.kind !== 'fits') return <Notice {...NOTICES[advice.kind]} />;
  const start =
    outlook && advice.from > now
      ? [placeClock(outlook, advice.from, hour12), zoneLabel(outlook, now)].filter(Boolean).join(' ')
      : 'now';
  return (
    <Notice
      icon={Sun}
      tone="accent"
      title={`About ${durationLabel(advice.minutes)} of sun reaches your goal`}
      text={`From ${start}, with ${spf === 0 ? 'no sunscreen' : spfLabel(spf)}. That is within your safe minutes.`}
    />
  );
}
