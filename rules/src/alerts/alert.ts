/** Most urgent first. When alerts merge or compete for a slot, the earlier kind leads. */
export const ALERT_KINDS = [
  'go-inside',
  'head-inside',
  'strong-uv',
  'half-dose',
  'reapply',
  'turn',
  'water',
  'high-uv',
  'window',
] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

export interface Alert {
  /** `<kind>:<what it is about>`, the same each time it is listed. */
  id: string;
  at: number;
  title: string;
  body: string;
}

/** The id of the alert that Settings sends on request. It belongs to no kind, and nothing withdraws it. */
export const TEST_ALERT_ID = 'test';

export function alertKind(id: string): AlertKind | undefined {
  return ALERT_KINDS.find((kind) => id.startsWith(`${kind}:`));
}

/** Daily alerts are about the forecast and come once a day. All others are safety alerts. */
export function isDailyAlert(id: string): boolean {
  const kind = alertKind(id);
  return kind === 'window' || kind === 'high-uv';
}

export function byUrgency(a: Alert, b: Alert): number {
  const rank = ({ id }: Alert): number => ALERT_KINDS.findIndex((kind) => kind === alertKind(id));
  return rank(a) - rank(b) || a.at - b.at;
}
