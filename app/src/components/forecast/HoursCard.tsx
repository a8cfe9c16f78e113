import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { zoneLabel } from '@/components/ForecastCredit';
import { HourlyChart } from '@/components/HourlyChart';
import { useNow } from '@/stores/hooks';
import type { ForecastCardProps } from './card-props';

export function HoursCard({ outlook, day }: ForecastCardProps): ReactNode {
  const zone = zoneLabel(outlook, useNow());
  return (
    <Card title="Hour by hour" note={zone && `In ${zone}`}>
      <HourlyChart outlook={outlook} day={day} />
    </Card>
  );
}
