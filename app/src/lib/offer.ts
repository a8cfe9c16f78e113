import {
  type Exposure,
  type Limit,
  type NoWindowReason,
  riskPct,
  type StartBlock,
  sunOffer,
  type SunOffer,
} from '@apricate/rules';
import { useForecast, useNow, usePlace, useProfile, useTodayTotals } from '@/stores/hooks';
import { pctLabel } from './format';

export const BLOCK_TEXTS: Record<StartBlock, { title: string; text: string }> = {
  'no-uv': {
    title: 'No UV reading for now',
    text: 'Without one, your time in the sun cannot be worked out.',
  },
  'too-strong': {
    title: 'UV is too strong for a session',
    text: 'At 8 and above, skin burns before it tans. Keep to the shade.',
  },
  'no-sun': { title: 'No sun to tan in', text: 'There is no UV right now.' },
  'used-up': { title: "You've had today's sun", text: 'Let your skin rest until tomorrow.' },
};

export const NO_WINDOW_TEXTS: Record<NoWindowReason, string> = {
  'too-weak': 'The sun is too weak',
  'too-strong': 'The sun is too strong',
  past: 'The best hours are past',
  unknown: 'Part of the forecast is missing',
};

const LIMIT_TEXTS: Record<Exclude<Limit, 'earlier-dose'>, string> = {
  cap: 'Two hours is the longest session',
  formula: 'Set by your skin type and the UV now',
  'rising-uv': 'UV is still rising',
  'clear-sky': 'In case the clouds clear',
  'forecast-end': 'The forecast goes no further',
  'no-uv': BLOCK_TEXTS['no-uv'].title,
};

export interface Offer extends SunOffer {
  exposure: Exposure;
  /** The day's burn risk so far. */
  pct: number;
  /** The limit that applied, in one plain line. */
  why: string;
}

/** What a sun session would give this person, here and now. */
export function useOffer(spf: number): Offer {
  const { skinType } = useProfile();
  const curve = useForecast(usePlace()).outlook?.curve ?? [];
  const exposure = { skinType, spf, curve, now: useNow(), doseTodayJm2: useTodayTotals().doseJm2 };
  const offer = sunOffer(exposure);
  const pct = riskPct(exposure.doseTodayJm2, skinType);
  const had = pct > 0 ? `You've had ${pctLabel(pct)} today` : LIMIT_TEXTS.formula;
  return {
    ...offer,
    exposure,
    pct,
    why: offer.limitedBy === 'earlier-dose' ? had : LIMIT_TEXTS[offer.limitedBy],
  };
}
