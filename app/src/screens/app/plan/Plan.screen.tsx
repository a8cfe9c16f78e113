import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ForecastPending } from '@/components/ForecastPending';
import { NoPlace } from '@/components/NoPlace';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useForecast, usePlace, useStores } from '@/stores/hooks';
import { PremiumGate } from '../premium/PremiumGate';
import { CurrentPlan } from './components/CurrentPlan';
import { NewPlan } from './components/NewPlan';

/** An old forecast will do, since the model fills in. With none at all, the place's clock is unknown. */
function PlanAtPlace(): ReactNode {
  const [plan, place] = [useStore(useStores().plan), usePlace()];
  const { outlook } = useForecast(place);
  if (!place || !outlook)
    return (
      <DetailLayout title="Your plan">{place ? <ForecastPending place={place} /> : <NoPlace />}</DetailLayout>
    );
  return plan ? (
    <CurrentPlan plan={plan} place={place} outlook={outlook} />
  ) : (
    <NewPlan place={place} outlook={outlook} />
  );
}

export function PlanScreen(): ReactNode {
  return (
    <PremiumGate feature="plan">
      <PlanAtPlace />
    </PremiumGate>
  );
}
