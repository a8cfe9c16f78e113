import { createSandboxBilling, NEW_ACCOUNT } from '../stand-ins/sandbox-billing';
import { lasting, now } from './world';

export const storeAccount = lasting('storeAccount', NEW_ACCOUNT);
export const billing = createSandboxBilling(storeAccount, now);
