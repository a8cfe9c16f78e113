import { type BillingPlan, dateLabel, phoneDate } from '@apricate/rules';
import type { PlanPrice } from '@/ports';

export const PERIODS: Record<BillingPlan, { name: string; unit: string; perYear: number }> = {
  annual: { name: 'Annual', unit: 'year', perYear: 1 },
  monthly: { name: 'Monthly', unit: 'month', perYear: 12 },
  weekly: { name: 'Weekly', unit: 'week', perYear: 52 },
};

export function termDate(at: number): string {
  return dateLabel(phoneDate(at), 'd MMM yyyy');
}

/** "£29.99 a year". */
export function priceLabel({ plan, price }: PlanPrice): string {
  return `${price} a ${PERIODS[plan].unit}`;
}

/** What is charged and when, in the line beside the button. */
export function chargeLabel(offer: PlanPrice): string {
  const trial = offer.trialDays > 0 ? `${offer.trialDays}-day free trial, then ` : '';
  return `${trial}${priceLabel(offer)}. Renews until you cancel.`;
}

export function renewalTerms(offer: PlanPrice): string {
  const first = offer.trialDays > 0 ? 'when the trial ends' : 'now';
  return `Your app store account is charged ${offer.price} ${first}, and again each ${PERIODS[offer.plan].unit}. To avoid a charge, cancel in your app store's settings at least 24 hours before it is due.`;
}

/** How much less than the monthly plan this one costs over a year, in whole per cent. */
export function savingPct({ plan, amount }: PlanPrice, all: PlanPrice[]): number {
  const monthly = all.find((each) => each.plan === 'monthly');
  if (!monthly) return 0;
  return Math.floor(
    100 * (1 - (amount * PERIODS[plan].perYear) / (monthly.amount * PERIODS.monthly.perYear)),
  );
}
