import { sessionMinutes, shadeTrend } from '@apricate/rules';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { GoalKey } from '@/components/GoalLine';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { WeekCard } from '@/components/vitamin-d/WeekChart';
import { DetailLayout } from '@/layouts/Detail.layout';
import { countLabel, pctLabel } from '@/lib/format';
import { SHADE_NAMES } from '@/lib/skin';
import { useDate, useProfile } from '@/stores/hooks';
import { ShadeChart } from './components/ShadeChart';
import { useRecentSessions } from './hooks/useRecentSessions';

const PERIODS = [
  { value: 30, label: '30 days' },
  { value: 91, label: '3 months' },
  { value: 365, label: 'Year' },
];

export function ProgressScreen(): ReactNode {
  const { goalShade } = useProfile();
  const [days, setDays] = useState(30);
  const sessions = useRecentSessions(days);
  const trend = shadeTrend(sessions, useDate());
  const shade = trend.points.at(-1)?.shade;
  const minutes = sessions.reduce((sum, session) => sum + sessionMinutes(session), 0);
  const highestRisk = sessions.reduce((most, { riskPct }) => Math.max(most, riskPct), 0);

  return (
    <DetailLayout title="Progress">
      <Segmented label="Period" options={PERIODS} value={days} onChange={setDays} />
      <Card title="Your shade" note={shade ? `Last rated ${SHADE_NAMES[shade]}` : 'Not rated in this period'}>
        <ShadeChart trend={trend} />
        <GoalKey label={SHADE_NAMES[goalShade]} />
        {!shade && (
          <Text variant="note">
            Pick your shade when you save a session, or open one in your log and pick it there.
          </Text>
        )}
      </Card>
      <Card>
        <Figures
          items={[
            { icon: Sun, label: 'Sessions', value: countLabel(sessions.length) },
            {
              icon: Hourglass,
              label: 'Total time',
              value: minutes < 120 ? `${minutes} min` : `${countLabel(minutes / 60)} h`,
            },
            { icon: Flame, label: 'Highest risk', value: pctLabel(highestRisk) },
          ]}
        />
      </Card>
      <WeekCard title="Vitamin D, last 7 days" />
    </DetailLayout>
  );
}
