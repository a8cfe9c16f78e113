import type { BillingPlan } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { LoadingCards } from '@/components/ForecastPending';
import { Notice } from '@/components/Notice';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useStores } from '@/stores/hooks';
import { type Feature, FEATURES } from './components/features';
import { LapsedNotice } from './components/LapsedNotice';
import { OutcomeLine } from './components/OutcomeLine';
import { PremiumBanner } from './components/PremiumBanner';
import { PriceChoice } from './components/PriceChoice';
import { chargeLabel, PERIODS, renewalTerms } from './components/terms';
import { OUTCOMES, useCheckout } from './hooks/useCheckout';

export function PaywallScreen({ feature }: { feature?: Feature }): ReactNode {
  const { billing } = useStores().ports;
  const { navigate } = useNavigation();
  const { order, underWay, outcome } = useCheckout();
  const [plan, setPlan] = useState<BillingPlan>();
  const prices = useQuery({
    queryKey: ['prices'],
    queryFn: billing ? () => billing.getPlans() : skipToken,
    select: (all) => [...all].sort((a, b) => PERIODS[a.plan].perYear - PERIODS[b.plan].perYear),
    // A trial that has been used must never be offered from memory.
    gcTime: 0,
  });
  const offer = prices.data?.find((each) => each.plan === plan) ?? prices.data?.[0];
  const footer = offer && (
    <>
      {outcome && <OutcomeLine {...outcome} />}
      <PillButton
        label={offer.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
        large
        busy={underWay === offer.plan}
        disabled={underWay !== null}
        onPress={() => order(offer.plan)}
      />
      <Text variant="axis" className="text-center text-foreground">
        {chargeLabel(offer)}
      </Text>
    </>
  );

  return (
    <DetailLayout title="Premium" footer={footer}>
      <LapsedNotice />
      <PremiumBanner
        title={feature ? FEATURES[feature].pitch : 'Make the most of good days'}
        first={feature}
      />
      {!billing && (
        <StateCard
          icon={Lock}
          title="Purchases are unavailable"
          text="Premium cannot be bought in this version of Apricate."
        />
      )}
      {prices.isLoading && <LoadingCards label="Loading the prices" />}
      {billing && !prices.isLoading && !offer && (
        <StateCard
          icon={CloudOff}
          {...OUTCOMES.unreachable}
          action={{ label: 'Retry', onPress: prices.refetch }}
        />
      )}
      {prices.data && offer && <PriceChoice prices={prices.data} value={offer.plan} onChange={setPlan} />}
      <Notice
        icon={ShieldCheck}
        tone="success"
        title="Every safety feature stays free"
        text="The UV forecast, timer, alerts, widget, vitamin&nbsp;D and your log need no subscription."
      />
      {offer && (
        <>
          <ButtonRow>
            <PillButton
              label="Restore purchases"
              variant="tertiary"
              className="grow"
              busy={underWay === 'restore'}
              disabled={underWay !== null}
              onPress={() => order('restore')}
            />
            <PillButton
              label="Privacy"
              variant="tertiary"
              className="grow"
              onPress={() => navigate('Privacy')}
            />
          </ButtonRow>
          <Text variant="note" className="px-2 text-center">
            {renewalTerms(offer)}
          </Text>
        </>
      )}
    </DetailLayout>
  );
}
