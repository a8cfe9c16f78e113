import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useVitaminD } from '@/components/vitamin-d/useVitaminD';
import { WeekCard } from '@/components/vitamin-d/WeekChart';
import { TabLayout } from '@/layouts/Tab.layout';
import { GoalNotice } from './components/GoalNotice';
import { RingCard } from './components/RingCard';

export function VitaminDScreen(): ReactNode {
  const { today } = useVitaminD();
  return (
    <TabLayout title="Vitamin D">
      <RingCard day={today} />
      <GoalNotice totalIu={today.totalIu} />
      <WeekCard title="Last 7 days" />
      <Text variant="note" className="px-2 text-center">
        An estimate from UV, time, skin type and sunscreen. Only a blood test shows your real level.
      </Text>
    </TabLayout>
  );
}
