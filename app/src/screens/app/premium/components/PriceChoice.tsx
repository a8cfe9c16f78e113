import type { BillingPlan } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { Choice } from '@/components/Segmented';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { pctLabel } from '@/lib/format';
import type { PlanPrice } from '@/ports';
import { PERIODS, priceLabel, savingPct } from './terms';

export function PriceChoice({
  prices,
  value,
  onChange,
}: Choice<BillingPlan> & { prices: PlanPrice[] }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Subscription" className="gap-2">
      {prices.map((offer) => {
        const [chosen, saving] = [offer.plan === value, savingPct(offer, prices)];
        return (
          <Tappable
            key={offer.plan}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(offer.plan)}
            className={cn(
              'min-h-14 flex-row items-center gap-3 rounded-3xl border-2 bg-surface px-4 py-2.5',
              chosen ? 'border-accent' : 'border-transparent',
            )}
          >
            <Icon
              of={chosen ? CircleCheck : Circle}
              color={chosen ? 'accent-soft-foreground' : 'muted'}
              size={24}
            />
            <View className="flex-1">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="strong">{PERIODS[offer.plan].name}</Text>
                <Text variant="strong" className="shrink tabular-nums">
                  {priceLabel(offer)}
                </Text>
              </View>
              {saving > 0 && (
                <Text variant="note" className="font-medium text-accent-soft-foreground">
                  {pctLabel(saving)} less than paying monthly
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
