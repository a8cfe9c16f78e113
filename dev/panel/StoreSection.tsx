import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { billing, build, storeAccount } from '../browser/billing';
import { now, world } from '../browser/world';
import { NEW_ACCOUNT } from '../stand-ins/sandbox-billing';
import { Check, Section, Select } from './controls';

/** The app learns of a change when it comes back, as it does from the store's own screens. */
function whileApp(away: 'background' | 'closed', change: () => void): void {
  const { app } = world.getState();
  if (app !== 'closed') world.setState({ app: away });
  change();
  // After a render, so that a closed app's screens are really gone.
  setTimeout(() => world.setState({ app }));
}

function buyElsewhere(): void {
  storeAccount.setState({
    subscription: { plan: 'monthly', paidFrom: now(), endsAt: null },
    onThisPhone: false,
  });
}

export function StoreSection(): ReactNode {
  const { subscription, purchase, connection } = useStore(storeAccount);
  const { hasBilling } = useStore(build);
  return (
    <Section title="App store">
      <Select
        label="A purchase"
        options={['succeeds', 'cancelled', 'failed', 'pending']}
        value={purchase}
        onChange={(value) => storeAccount.setState({ purchase: value })}
      />
      <Select
        label="The store"
        options={['answers', 'unreachable', 'hangs']}
        value={connection}
        onChange={(value) => whileApp('background', () => storeAccount.setState({ connection: value }))}
      />
      <button disabled={!subscription} onClick={() => whileApp('background', billing.stopRenewing)}>
        Stop renewing
      </button>
      <button disabled={!subscription} onClick={() => whileApp('background', billing.expire)}>
        Expire now
      </button>
      <button onClick={() => whileApp('background', buyElsewhere)}>Buy on another phone</button>
      <button onClick={() => whileApp('background', () => storeAccount.setState(NEW_ACCOUNT))}>
        New account
      </button>
      <Check
        label="No Billing, as in the release"
        value={!hasBilling}
        onChange={(none) => whileApp('closed', () => build.setState({ hasBilling: !none }))}
      />
    </Section>
  );
}
