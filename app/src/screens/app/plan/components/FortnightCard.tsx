import { type Aim, planAim, type PlanDay, type PlanFacts, WINDOW_UV } from '@apricate/rules';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SHADE_NAMES } from '@/lib/skin';
import { PlanChart } from './PlanChart';

const AIMS: Record<Aim, { title: (goal: string) => string; text: string }> = {
  build: {
    title: (goal) => `Building up to ${goal}`,
    text: 'Sessions lengthen gently, and are shorter in stronger sun. Two days in a row are followed by a rest.',
  },
  keep: {
    title: (goal) => `You've reached ${goal}`,
    text: 'The plan has eased off: short sessions, with a rest after each.',
  },
  natural: {
    title: (goal) => `Staying ${goal}`,
    text: 'You are not after a tan, so these are short spells outside, with a rest after each.',
  },
};

export function sessionsLabel(count: number): string {
  return `${count} ${count === 1 ? 'session' : 'sessions'}`;
}

export function isSunless(days: PlanDay[]): boolean {
  return days.every(({ state }) => state === 'too-weak' || state === 'off' || state === 'rest');
}

function summary(days: PlanDay[]): string {
  const lengths = days.flatMap(({ session }) => session?.minutes ?? []);
  if (lengths.length === 0) return 'No sessions to come';
  const range = new Set([Math.min(...lengths), Math.max(...lengths)]);
  return `${sessionsLabel(lengths.length)} to come · ${[...range].join('–')}\u00a0min`;
}

interface Props {
  days: PlanDay[];
  today: string;
  facts: PlanFacts;
}

export function FortnightCard({ days, today, facts }: Props): ReactNode {
  const { goalShade } = facts.profile;
  const aim = planAim(goalShade, facts.sessions);
  if (isSunless(days)) {
    return (
      <Notice
        icon={Cloud}
        title="Too little sun here for a plan"
        text={`UV stays under ${WINDOW_UV.low} on your days. Sessions appear if the forecast improves, or if you choose a sunnier place.`}
      />
    );
  }
  return (
    <Card title={AIMS[aim].title(SHADE_NAMES[goalShade])} note={summary(days)}>
      <PlanChart days={days} today={today} />
      <Text variant="note">{AIMS[aim].text}</Text>
    </Card>
  );
}
