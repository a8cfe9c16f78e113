import { z } from 'zod';
import { DAY, instantSchema } from '../time';

export const GRACE_DAYS = 7;

const billingPlanSchema = z.enum(['weekly', 'monthly', 'annual']);

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: billingPlanSchema.nullable(),
  trial: z.boolean(),
  /** The end of the trial or of the paid period. It stays after a subscription has ended. */
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
});

export type BillingPlan = z.infer<typeof billingPlanSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * The store's last answer stands for seven days, past `expiresAt` too, since a renewal cannot be seen offline.
 * Each new answer replaces it, so those days only ever pass while the store cannot be reached.
 */
export function hasPremium(answer: Entitlement | null, now: number): boolean {
  if (!answer?.premium) return false;
  return now >= answer.checkedAt && now - answer.checkedAt <= GRACE_DAYS * DAY;
}
