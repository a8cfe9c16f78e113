import { clockLabel, type LiveSession } from '@apricate/rules';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { SESSION_NAMES } from '@/lib/format';
import { useHour12, useStores } from '@/stores/hooks';

export function TimeUpScreen({ session, endAt }: { session: LiveSession; endAt: number }): ReactNode {
  const { amend } = useStores().session;
  const time = clockLabel(endAt, useHour12());
  const inSun = session.type === 'sun';
  const footer = (
    <PillButton
      label={inSun ? "I'm out of the sun" : 'See summary'}
      large
      onPress={() => amend({ reviewed: true })}
    />
  );
  return (
    <DetailLayout title={SESSION_NAMES[session.type]} footer={footer}>
      <Card role="alert" className="grow justify-center py-8">
        <Ring share={1} color="danger" label="0:00 left">
          <Text variant="display">0:00</Text>
        </Ring>
        <Text variant="title" className="text-center">
          {inSun ? 'Time to go inside' : 'Time is up'}
        </Text>
        <Text className="text-center text-muted">Your session ended at {time}.</Text>
      </Card>
    </DetailLayout>
  );
}
