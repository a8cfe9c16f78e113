import type { Entitlement } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row, RowGroup } from '@/components/Rows';
import { useStores } from '@/stores/hooks';
import { usePremium } from '../PremiumGate';
import { PERIODS, termDate } from './terms';

function describe(answer: Entitlement | null, active: boolean): { value: string; note?: string } {
  const date = answer?.expiresAt ? termDate(answer.expiresAt) : undefined;
  if (!answer?.premium)
    return { value: 'Off', note: date ? `Ended on ${date}` : 'Plan, nearby spots and skin scan' };
  if (!active) return { value: 'Not confirmed', note: 'Go online to confirm your subscription' };
  return {
    value: answer.plan ? PERIODS[answer.plan].name : 'On',
    note: date && `${answer.trial ? 'Free trial' : 'Paid'} until ${date}`,
  };
}

export function SubscriptionRow(): ReactNode {
  const [{ navigate }, answer, active] = [useNavigation(), useStore(useStores().premium), usePremium()];
  return (
    <RowGroup>
      <Row
        icon={Sparkles}
        title="Premium"
        {...describe(answer, active)}
        onPress={() => navigate('Premium')}
      />
    </RowGroup>
  );
}
