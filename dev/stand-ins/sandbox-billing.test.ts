import { createStore } from 'zustand';
import { describeBilling } from '../../app/test/billing.contract';
import { createSandboxBilling, NEW_ACCOUNT } from './sandbox-billing';

describeBilling('The sandbox', () => {
  let now = Date.parse('2027-06-15T10:00Z');
  const account = createStore(() => NEW_ACCOUNT);
  const billing = createSandboxBilling(account, () => now);
  return {
    billing,
    now: () => now,
    moveTo: (at) => (now = at),
    endNextPurchaseAs: (purchase) => account.setState({ purchase }),
    stopRenewing: billing.stopRenewing,
    moveToNewPhone: () => account.setState({ onThisPhone: false }),
    disconnect: () => account.setState({ connection: 'unreachable' }),
  };
});
