import { MERGE_WITHIN } from '../session';
import { type Alert, alertKind, type AlertKind, byUrgency } from './alert';

export interface MergedAlert extends Alert {
  /** The ids of all the alerts that it stands for, its own included. */
  covers: string[];
}

/** What a kind adds to the text of a more urgent alert. */
const ASIDES: Partial<Record<AlertKind, string>> = {
  'strong-uv': 'UV is now 8 or more.',
  'high-uv': 'UV is now 8 or more.',
  'half-dose': 'Your burn risk is rising.',
  reapply: 'Reapply sunscreen.',
  turn: 'Turn over.',
  water: 'Have some water.',
};

function combine(lead: Alert, others: Alert[], at: number): MergedAlert {
  const aside = ({ id }: Alert): string | undefined => {
    const kind = alertKind(id);
    return kind && ASIDES[kind];
  };
  const asides = new Set(others.map(aside).filter((text) => text && text !== aside(lead)));
  return {
    ...lead,
    at,
    body: [lead.body, ...asides].join(' '),
    covers: [lead, ...others].map(({ id }) => id),
  };
}

function mergeForwards(alerts: Alert[]): MergedAlert[] {
  const at = Math.min(...alerts.map((alert) => alert.at));
  const [lead, ...others] = alerts.filter((alert) => alert.at - at <= MERGE_WITHIN).sort(byUrgency);
  if (!lead) return [];
  return [
    combine(lead, others, at),
    ...mergeForwards(alerts.filter((alert) => alert.at - at > MERGE_WITHIN)),
  ];
}

/**
 * Alerts within two minutes of each other become one, at the earlier time. A countdown's end is the
 * exception: its alert stays at zero, and the 80 % alert after it stays apart, as a second chance.
 */
export function mergeAlerts(alerts: Alert[]): MergedAlert[] {
  const end = alerts.find(({ id }) => alertKind(id) === 'go-inside');
  if (!end) return mergeForwards(alerts);
  const rest = alerts.filter((alert) => alert !== end);
  const joinsEnd = ({ id, at }: Alert): boolean =>
    alertKind(id) === 'head-inside' ? at <= end.at : Math.abs(at - end.at) <= MERGE_WITHIN;
  return [
    combine(end, rest.filter(joinsEnd), end.at),
    ...mergeForwards(rest.filter((alert) => !joinsEnd(alert))),
  ];
}
