import type { IncomingMessage } from 'node:http';
import { SECOND } from '@apricate/rules';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

/** Many phones share an address, behind a mobile carrier or a hotel's Wi-Fi. */
const INSTALLS_PER_ADDRESS = 20;

export interface Quota {
  /** Spends one use. Resolves to 0, or to the seconds to wait when none is left. */
  spend(request: IncomingMessage, installId: string | undefined): Promise<number>;
}

interface QuotaOptions {
  /** Uses for each install in a period. */
  uses: number;
  periodMs: number;
  trustedProxies: string[];
}

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
function network(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address.slice(0, 45);
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

export function createQuota({ uses, periodMs, trustedProxies }: QuotaOptions): Quota {
  const duration = periodMs / SECOND;
  const byInstall = new RateLimiterMemory({ points: uses, duration });
  const byAddress = new RateLimiterMemory({ points: uses * INSTALLS_PER_ADDRESS, duration });
  const isTrusted = proxyAddress.compile(trustedProxies);
  const secondsToWait = ({ msBeforeNext }: RateLimiterRes): number =>
    Math.max(1, Math.ceil(msBeforeNext / SECOND));

  return {
    async spend(request, installId) {
      const address = network(proxyAddress(request, isTrusted) ?? '');
      // Looking first keeps a spent address from making a counter for each id that it invents. Spending
      // last keeps one install that is over its limit from using up its neighbours' share.
      const shared = await byAddress.get(address);
      if (shared?.remainingPoints === 0) return secondsToWait(shared);
      try {
        await byInstall.consume(installId ? `id ${installId}` : address);
        await byAddress.consume(address);
        return 0;
      } catch (refusal) {
        if (refusal instanceof RateLimiterRes) return secondsToWait(refusal);
        throw refusal;
      }
    },
  };
}
