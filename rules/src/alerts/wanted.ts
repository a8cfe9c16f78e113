import { type LiveSession, MERGE_WITHIN } from '../session';
import { type Sunscreen, todaysSunscreen } from '../sunscreen';
import { DAY, MINUTE } from '../time';
import type { Outlook } from '../uv';
import { type Alert, alertKind, byUrgency, isDailyAlert } from './alert';
import { dailyAlerts, type DailyFacts } from './daily-alerts';
import { mergeAlerts, type MergedAlert } from './merge';
import { reapplyAlerts, sessionAlerts } from './session-alerts';

/** iOS keeps 64 pending and silently drops the rest. */
const MOST_PENDING = 48;
/** An alert that fell due this recently is still worth sending, and may be on its way. */
export const ALERT_GRACE = MINUTE;

/** For each alert id, when it was set to arrive. One whose time has passed has arrived. */
export type AlertLedger = Record<string, number>;

export interface AlertFacts extends DailyFacts {
  outlook: Outlook | null;
  session: LiveSession | null;
  sunscreen: Sunscreen | null;
  ledger: AlertLedger;
}

function hasArrived({ id, at }: Alert, { ledger, now }: AlertFacts): boolean {
  const arrivedAt = ledger[id];
  if (arrivedAt === undefined || arrivedAt > now) return false;
  if (isDailyAlert(id) || at <= now) return true;
  // Still ahead, so it can only have come early as part of a merged alert. A countdown's end never does.
  return alertKind(id) !== 'go-inside' && at - arrivedAt <= MERGE_WITHIN;
}

/** Every alert that should be pending now, in time order. One that is due already has `now` as its time. */
export function wantedAlerts(facts: AlertFacts): MergedAlert[] {
  const { now, profile, outlook, session } = facts;
  const sunscreen = profile.alerts.reapply ? todaysSunscreen(facts.sunscreen, now) : null;
  const due = [
    ...(session ? sessionAlerts(session, profile.alerts, now) : []),
    ...(sunscreen ? reapplyAlerts(sunscreen, profile.reapplyMin, session, outlook?.curve ?? []) : []),
    ...(outlook ? dailyAlerts(outlook, facts) : []),
  ]
    .filter((alert) => alert.at > now - ALERT_GRACE && !hasArrived(alert, facts))
    .map((alert) => ({ ...alert, at: Math.max(now, alert.at) }));
  return mergeAlerts(due)
    .sort(byUrgency)
    .slice(0, MOST_PENDING)
    .sort((a, b) => a.at - b.at);
}

/** The ledger once these alerts, and no others, are pending. */
export function ledgerAfter(ledger: AlertLedger, pending: MergedAlert[], now: number): AlertLedger {
  return Object.fromEntries([
    ...Object.entries(ledger).filter(([, at]) => at <= now && at > now - 2 * DAY),
    ...pending.flatMap(({ covers, at }) => covers.map((id) => [id, at] as const)),
  ]);
}
