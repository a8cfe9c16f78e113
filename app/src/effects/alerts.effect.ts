import {
  type Alert,
  ALERT_GRACE,
  byUrgency,
  ledgerAfter,
  type MergedAlert,
  MINUTE,
  phoneDate,
  plannedEnd,
  TEST_ALERT_ID,
  wantedAlerts,
} from '@apricate/rules';
import type { Stores } from '@/stores';
import { selectedPlace } from '@/stores/places.store';
import { shallow } from 'zustand/shallow';
import { changeOf, type Effect, serialEffect } from './effect';

function isSame(a: Alert, b: Alert): boolean {
  return a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body;
}

export function alertsWantedBy(stores: Stores, now: number): MergedAlert[] {
  const [profile, session] = [stores.profile.getState(), stores.session.getState()];
  if (!profile) return [];
  return wantedAlerts({
    now,
    profile,
    session,
    outlook: stores.forecasts.outlook(selectedPlace(stores.places.getState())),
    doseTodayJm2: stores.session.totals(phoneDate(now), session ? plannedEnd(session) : now).doseJm2,
    sunscreen: stores.sunscreen.getState(),
    ledger: stores.alerts.ledger.getState(),
    hour12: stores.clock.getState().hour12,
  });
}

/** Makes the Notifier's pending alerts match the wanted ones. */
export function alertsEffect(stores: Stores): Effect {
  const { alerts, clock, forecasts, places, profile, session, sunscreen } = stores;
  const { notifier } = stores.ports;
  // A force-stop on Android clears the alarms and leaves them listed, so each launch sets them all again.
  let trustPending = false;

  async function match(): Promise<boolean> {
    const [permission, pending] = await Promise.all([notifier.permission(), notifier.pending()]);
    alerts.report({ permission });
    clock.tick();
    const now = clock.getState().second;
    const wanted = permission === 'granted' ? alertsWantedBy(stores, now).sort(byUrgency) : [];
    const isStale = ({ id, at }: Alert): boolean => {
      const onItsWay = at <= now && at > now - ALERT_GRACE;
      return id !== TEST_ALERT_ID && !onItsWay && !wanted.some((alert) => alert.id === id);
    };
    const cancelled = await Promise.allSettled(pending.filter(isStale).map(({ id }) => notifier.cancel(id)));
    const scheduled = await Promise.allSettled(
      wanted.map(async (alert) => {
        if (trustPending && pending.some((each) => isSame(each, alert))) return;
        await notifier.schedule(alert.id, alert.at, alert.title, alert.body);
      }),
    );
    const set = wanted.filter((_, index) => scheduled[index]?.status === 'fulfilled');
    const ledger = ledgerAfter(alerts.ledger.getState(), set, now);
    if (!shallow(ledger, alerts.ledger.getState())) alerts.ledger.keep(ledger);
    return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
  }

  return serialEffect(async () => {
    trustPending = await match().catch(() => false);
    alerts.report({ failed: !trustPending });
  }, [
    changeOf(profile),
    changeOf(session),
    changeOf(stores.log),
    changeOf(sunscreen),
    changeOf(places),
    changeOf(forecasts),
    changeOf(alerts, ({ permission }) => permission),
    changeOf(clock, ({ leap }) => leap),
    // After a failure, try again each minute.
    changeOf(clock, ({ now }) => alerts.getState().failed && Math.floor(now / MINUTE)),
  ]);
}
