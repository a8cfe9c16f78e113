import type {
  Alert,
  Coordinates,
  Forecast,
  PlaceMatch,
  ScanRefusal,
  ScanResult,
  Spot,
} from '@apricate/rules';

export type Unsubscribe = () => void;
/** `undetermined` means that the system will still show its question. */
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  now(): number;
  /** Milliseconds that only move forward, whatever is done to the wall clock. They may stand still in sleep. */
  uptime(): number;
}

export interface Storage {
  get(key: string): string | undefined;
  /** Throws when the value could not be stored. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

export type ApiFault = 'offline' | 'timeout' | 'busy' | 'refused' | 'failed';

export class ApiError extends Error {
  readonly fault: ApiFault;
  readonly reason: ScanRefusal | undefined;

  constructor(fault: ApiFault, reason?: ScanRefusal) {
    super(`The request did not succeed: ${fault}`);
    this.fault = fault;
    this.reason = reason;
  }
}

/** Our server. Every call rejects with an ApiError. */
export interface Api {
  forecast(where: Coordinates): Promise<Forecast>;
  places(query: string): Promise<PlaceMatch[]>;
  spots(where: Coordinates, radiusKm: number): Promise<Spot[]>;
  scan(jpeg: Blob): Promise<ScanResult>;
}

export interface Notifier {
  /** Replaces a pending alert of the same id. One whose time has passed arrives at once. */
  schedule(id: string, at: number, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also clears the alerts that have arrived. */
  cancelAll(): Promise<void>;
  /** The alerts yet to arrive, each as it was given to `schedule`. */
  pending(): Promise<Alert[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Reports taps on alerts, the one that launched the app included. */
  onTap(listener: (id: string) => void): Unsubscribe;
}

export interface Locator {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Rejects when no position can be had. It never hangs. */
  position(): Promise<Coordinates>;
}

export interface Device {
  /** The phone's own habits for times and temperatures. */
  habits(): { hour12: boolean; unitsTemp: 'C' | 'F' };
  randomId(): string;
  isActive(): boolean;
  onActiveChange(listener: (active: boolean) => void): Unsubscribe;
  openSettings(): void;
}

/** Everything that the app needs from outside. An entry point builds these and hands them in. */
export interface Ports {
  clock: Clock;
  storage: Storage;
  connect(installId: () => string): Api;
  notifier: Notifier;
  locator: Locator;
  device: Device;
}
