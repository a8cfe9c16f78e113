import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Row, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { PremiumBanner } from './components/PremiumBanner';
import { PERIODS, termDate } from './components/terms';
import { PremiumGate } from './PremiumGate';

const MANAGE_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

export function SubscriptionScreen(): ReactNode {
  const [answer, attempt] = [useStore(useStores().premium), useAttempt()];
  return (
    <PremiumGate>
      <DetailLayout title="Premium">
        <PremiumBanner title="Premium is on" />
        <RowGroup>
          {answer?.plan && <Row title="Subscription" value={PERIODS[answer.plan].name} />}
          {!!answer?.expiresAt && (
            <Row
              title={answer.trial ? 'Free trial until' : 'Paid until'}
              value={termDate(answer.expiresAt)}
            />
          )}
          <Row
            title="Change or cancel"
            note="Opens your app store"
            onPress={() => attempt(() => Linking.openURL(MANAGE_URL), "Couldn't open your app store")}
          />
        </RowGroup>
        <Text variant="note" className="px-2 text-center">
          It renews unless you cancel at least 24 hours before that date. Deleting the app or its data does
          not cancel it.
        </Text>
      </DetailLayout>
    </PremiumGate>
  );
}
