import { DAY, HOUR, MINUTE, nextMidnight, phoneOffset, updatedLabel } from '../time';
import {
  axisLabel,
  chartHours,
  chartTop,
  highestUv,
  knownUntil,
  type Outlook,
  type OutlookDay,
  findPeakHour,
  placeClock,
  placeOffset,
  sliceCurve,
  UV_BANDS,
  type UvBand,
  uvBand,
  uvLabel,
} from '../uv';

/** The step for the first day. Later days go by the hour, as iOS draws every entry ahead in little memory. */
export const WIDGET_STEP = 15 * MINUTE;

export interface WidgetBar {
  /** Of the chart's height, from 0 to 1. */
  share: number;
  /** Absent for an hour whose UV is unknown. */
  color?: `#${string}`;
  label: string;
}

/** All that a widget draws, ready-made. It holds no null, which the iOS widget's storage cannot take. */
export interface WidgetFace {
  uv: number;
  figure: string;
  band: (typeof UV_BANDS)[UvBand];
  sky: 'day' | 'night';
  place: string;
  peak: string;
  updated: string;
  source: string;
  bars: WidgetBar[];
  /** The bar of the present hour, or -1 outside the chart. */
  nowBar: number;
}

/** What the widget shows from `at` until the next entry. With no face, it asks to open the app. */
export interface WidgetEntry {
  at: number;
  face?: WidgetFace;
}

interface WidgetInput {
  now: number;
  outlook: Outlook;
  place: string;
  hour12: boolean;
}

function peakLine({ outlook, hour12 }: WidgetInput, day: OutlookDay): string {
  const peak = findPeakHour(day);
  if (!peak) return 'No peak today';
  const time = placeClock(outlook, peak.at, hour12);
  const sameClock = placeOffset(outlook, peak.at) === phoneOffset(peak.at);
  return sameClock ? `Peak ${uvLabel(peak.uv)} at ${time}` : `Peak at ${time} local`;
}

function dayEntries(input: WidgetInput, day: OutlookDay): WidgetEntry[] {
  const { now, outlook, place, hour12 } = input;
  const [curve, hours] = [sliceCurve(outlook.curve, day), chartHours(day)];
  const top = chartTop(hours);
  const bars = hours.map((hour) => ({
    share: (hour.uv ?? 0) / top,
    label: axisLabel(hour, hour12),
    ...(hour.uv !== null && { color: UV_BANDS[uvBand(hour.uv)].color }),
  }));
  const allDay = { place, bars, peak: peakLine(input, day), source: outlook.source };

  function faceOver(from: number, to: number): WidgetFace | undefined {
    const uv = highestUv(curve, { from, to });
    if (uv === null || knownUntil(curve, from) < to) return undefined;
    return {
      ...allDay,
      uv,
      figure: uvLabel(uv),
      band: UV_BANDS[uvBand(uv)],
      sky: highestUv(curve, { from, to }, 'uvClear') ? 'day' : 'night',
      updated: updatedLabel(outlook.fetchedAt, from, hour12),
      nowBar: hours.findIndex(({ at }) => from >= at && from < at + HOUR),
    };
  }

  const entries: WidgetEntry[] = [];
  for (let at = Math.max(now, day.from); at < day.to;) {
    const step = at < now + DAY ? WIDGET_STEP : HOUR;
    const to = Math.min(at + step - ((at - day.from) % step), nextMidnight(at));
    entries.push({ at, face: faceOver(at, to) });
    at = to;
  }
  return entries;
}

function looksTheSame(a: WidgetEntry, b: WidgetEntry): boolean {
  return (['uv', 'sky', 'updated', 'bars', 'nowBar'] as const).every(
    (key) => a.face?.[key] === b.face?.[key],
  );
}

/**
 * What the widget shows from now to the end of the cached forecast, and after it.
 * An entry holds the highest UV of its stretch, so the widget never reads low while the sun climbs.
 */
export function widgetTimeline(input: WidgetInput): WidgetEntry[] {
  const { now, outlook } = input;
  const entries = outlook.days.filter(({ to }) => to > now).flatMap((day) => dayEntries(input, day));
  if (entries[0]?.at !== now) entries.unshift({ at: now });
  return entries.filter((entry, index) => {
    const before = entries[index - 1];
    return !before || !looksTheSame(before, entry);
  });
}

/**
 * The face for a widget that is drawn at an instant and then stands still for a time, as on Android.
 * It takes the highest UV of that time, and there is none if the forecast runs out within it.
 */
export function widgetFaceAt(
  timeline: WidgetEntry[],
  at: number,
  standsFor: number = 0,
): WidgetFace | undefined {
  const coming = timeline.filter((entry) => entry.at > at && entry.at < at + standsFor);
  return coming.reduce(
    (shown, { face }) => {
      if (!shown || !face) return undefined;
      const { uv, figure, band, sky } = face;
      return uv > shown.uv ? { ...shown, uv, figure, band, sky } : shown;
    },
    timeline.findLast((entry) => entry.at <= at)?.face,
  );
}
