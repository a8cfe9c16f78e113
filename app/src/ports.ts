import type {
  Alert,
  BillingPlan,
  Coordinates,
  Entitlement,
  Forecast,
  PlaceMatch,
  ScanRefusal,
  ScanResult,
  Spot,
  TextFile,
  WidgetEntry,
} from '@apricate/rules';
import type { ComponentType, ReactElement } from 'react';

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

export type PhotoSource = 'camera' | 'gallery';
export type PickOutcome = 'picked' | 'cancelled' | 'denied';

/** The scans' photos, each under its scan's id. One that is not there reads as null. */
export interface Photos {
  /** Keeps what the person picks as a JPEG of at most 1600 pixels a side, without its EXIF. */
  pick(source: PhotoSource, id: string): Promise<PickOutcome>;
  /** For an `Image`. It holds until the app is closed. */
  uri(id: string): Promise<string | null>;
  read(id: string): Promise<Blob | null>;
  remove(id: string): Promise<void>;
  /** Also removes what the picker left behind. */
  clear(): Promise<void>;
}

/** The home-screen widgets. */
export interface Widget {
  show(timeline: WidgetEntry[]): Promise<void>;
  /** Removes their data. They then ask to open the app. */
  clear(): Promise<void>;
  /** Where the system wakes the app to redraw a widget, `refresh` runs first. */
  onWake?(refresh: () => Promise<void>): void;
}

export interface Device {
  /** The phone's own habits for times and temperatures. */
  habits(): { hour12: boolean; unitsTemp: 'C' | 'F' };
  randomId(): string;
  isActive(): boolean;
  onActiveChange(listener: (active: boolean) => void): Unsubscribe;
  /** Resolves after the next frame has been drawn. It may stay pending while the app is in the background. */
  waitForFrame(): Promise<void>;
  openSettings(): void;
}

export interface PlanPrice {
  plan: BillingPlan;
  /** As the store words it, such as "£29.99". */
  price: string;
  /** The same as a number, to compare plans. */
  amount: number;
  /** Zero where this account gets no trial. */
  trialDays: number;
}

/** `pending` is a payment that awaits approval, by a parent or a bank. */
export type BillingFault = 'cancelled' | 'pending' | 'unreachable' | 'failed';

export class BillingError extends Error {
  readonly fault: BillingFault;

  constructor(fault: BillingFault) {
    super(`The app store did not complete this: ${fault}`);
    this.fault = fault;
  }
}

/** The app store's subscriptions. Every call rejects with a BillingError. */
export interface Billing {
  getPlans(): Promise<PlanPrice[]>;
  purchase(plan: BillingPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export type MapCamera = Coordinates & { zoom: number };
export type Destination = Coordinates & { name: string };

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  view: ReactElement;
  anchor: 'center' | 'bottom';
  selected?: boolean;
  onPress?: () => void;
}

export interface MapProvider {
  styleUrl: string;
  /** Its attribution, as plain text. */
  credit: string;
}

/** A MapLibre style of one colour, which needs no provider. */
export interface PlainMapStyle {
  version: 8;
  sources: Record<string, never>;
  layers: { id: string; type: 'background'; paint: { 'background-color': string } }[];
}

export interface MapViewProps {
  mapStyle: string | PlainMapStyle;
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  markers: MapMarker[];
  onZoom: (zoom: number) => void;
  /** This device cannot draw a map. */
  onFail: () => void;
}

export interface Maps {
  View: ComponentType<MapViewProps>;
  /** Null when none is set. Rejects when it cannot be reached. */
  provider(scheme: 'light' | 'dark'): Promise<MapProvider | null>;
  /** Rejects when the phone has no maps app. */
  openDirections(to: Destination): Promise<void>;
  /** Removes the cached tiles, which tell where the person has been. */
  clear(): Promise<void>;
}

export interface Files {
  /** Offers a JSON file through the share sheet. */
  share(name: string, json: string): Promise<void>;
  /** Null when the person cancels. */
  pick(): Promise<TextFile | null>;
  /** Removes the copies that sharing and picking leave behind. */
  clear(): Promise<void>;
}

/** Everything that the app needs from outside. An entry point builds these and hands them in. */
export interface Ports {
  clock: Clock;
  storage: Storage;
  connect(installId: () => string): Api;
  notifier: Notifier;
  locator: Locator;
  map: Maps;
  photos: Photos;
  widget: Widget;
  files: Files;
  device: Device;
  /** Without it nothing can be bought, and nothing is granted. */
  billing?: Billing;
}
