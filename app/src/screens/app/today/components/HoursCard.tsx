import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { zoneLabel } from '@/components/ForecastCredit';
import { HourlyChart } from '@/components/HourlyChart';
import { useNow } from '@/stores/hooks';
import type { TodayProps } from './today';

export function HoursCard({ outlook, day }: TodayProps): ReactNode {
  const zone = zoneLabel(outlook, useNow());
  return (
    <Card title="Hour by hour" note={zone && `In ${zone}`}>
      <HourlyChart outlook={outlook} day={day} />
    </Card>
  );
}
