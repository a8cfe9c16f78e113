import type { ReactNode } from 'react';
import { sessionKey } from '@/stores/log.store';
import { phone } from '../browser/phone';
import { now } from '../browser/world';
import { sampleHistory } from '../stand-ins/sample-history';
import { Section } from './controls';

/** Replaces the earlier samples. Sessions made in the app stay. */
function seed(size: { count: number } | { days: number }): void {
  const stores = phone.getState().runtime?.getState().stores;
  if (!stores) return;
  const { log, profile, records } = stores;
  for (const key of log.getState()) if (key.includes('/sample-')) records.write(key, null);
  const wish = { ...size, seed: 2027, now: now(), skinType: profile.getState()?.skinType };
  for (const session of sampleHistory(wish)) records.write(sessionKey(session), session);
  void stores.reopen();
}

export function HistorySection(): ReactNode {
  return (
    <Section title="Sample history">
      <button onClick={() => seed({ days: 42 })}>Six weeks</button>
      <button onClick={() => seed({ count: 5000 })}>5,000 sessions</button>
      <button onClick={() => seed({ count: 0 })}>Remove samples</button>
    </Section>
  );
}
