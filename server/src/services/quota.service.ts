import type { IncomingMessage } from 'node:http';
import { SECOND } from '@apricate/rules';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import proxyAddress from 'proxy-addr';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from './database.service';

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
  /** Where replicas count together. While it is away, each counts by itself. */
  database?: Database;
}

type Counters = Record<'byInstall' | 'byAddress', RateLimiterAbstract>;

interface Allowance {
  keyPrefix: string;
  points: number;
  duration: number;
}

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
function network(address: string): string {
  const plain = address.replace(/^::ffff:(?=\d+\.)/, '');
  if (!plain.includes(':') || !ipaddr.IPv6.isValid(plain)) return plain.replace(/:\d+$/, '').slice(0, 64);
  return ipaddr.IPv6.parse(plain).parts.slice(0, 4).join(':');
}

function secondsToWait({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / SECOND));
}

async function count(
  { byInstall, byAddress }: Counters,
  address: string,
  installId: string | undefined,
): Promise<number> {
  // Looking first keeps a spent address from making a counter for each id that it invents. Spending
  // last keeps one install that is over its limit from using up its neighbours' share.
  const soFar = await byAddress.get(address);
  if (soFar?.remainingPoints === 0) return secondsToWait(soFar);
  try {
    await byInstall.consume(installId ? `id ${installId}` : address);
    await byAddress.consume(address);
    return 0;
  } catch (refusal) {
    if (refusal instanceof RateLimiterRes) return secondsToWait(refusal);
    throw refusal;
  }
}

function openCounter(storeClient: Pool, allowance: Allowance): Promise<RateLimiterPostgres> {
  return new Promise((resolve, reject) => {
    const counter = new RateLimiterPostgres(
      { ...allowance, storeClient, tableName: 'rate_counters' },
      (error) => (error ? reject(error) : resolve(counter)),
    );
  });
}

export function createQuota({ uses, periodMs, trustedProxies, database }: QuotaOptions): Quota {
  const duration = periodMs / SECOND;
  const perInstall = { keyPrefix: 'install', points: uses, duration };
  const perAddress = { keyPrefix: 'address', points: uses * INSTALLS_PER_ADDRESS, duration };
  const own = { byInstall: new RateLimiterMemory(perInstall), byAddress: new RateLimiterMemory(perAddress) };
  const withShared = database?.share(async (pool) => ({
    byInstall: await openCounter(pool, perInstall),
    byAddress: await openCounter(pool, perAddress),
  }));
  const isTrusted = proxyAddress.compile(trustedProxies);

  return {
    spend(request, installId) {
      // A caller who has already hung up has no address.
      const address = network(proxyAddress(request, isTrusted) ?? '');
      const countAlone = (): Promise<number> => count(own, address, installId);
      if (!withShared) return countAlone();
      return withShared((shared) => count(shared, address, installId)).then((wait) => wait ?? countAlone());
    },
  };
}
