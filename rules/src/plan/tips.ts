import { HOT_C } from '../exposure';
import { PROTECT_FROM_UV, TOO_STRONG_UV } from '../uv';

interface TipFacts {
  /** Planned minutes, or 0 on a day with no session to come. */
  minutes: number;
  /** Whether the skin has had a session that day or the day before. */
  afterSun: boolean;
  spf: number;
  peakUv: number;
  tempC: number | null;
  cloudPct: number | null;
}

/** One line of care. Heat comes first, and the other tips that suit a day take turns. */
export function planTip({ minutes, afterSun, spf, peakUv, tempC, cloudPct }: TipFacts, turn: number): string {
  const going = minutes > 0;
  if (going && (tempC ?? 0) >= HOT_C)
    return 'It will be hot. Drink water before you go, and take some with you.';
  if (!going && afterSun)
    return 'Use after-sun or a plain moisturiser. If your skin is sore or tight, rest it for longer.';
  const tips = [
    going && spf === 0 && 'Put sunscreen on your face, ears and shoulders, even for a short session.',
    going && spf > 0 && 'Put your sunscreen on 15 minutes before you go out, and be generous.',
    minutes > 30 && 'Take a shade break halfway. Pause the timer while you cool down.',
    going && (cloudPct ?? 0) >= 50 && 'UV passes through cloud. Keep to your minutes, however cool it feels.',
    going && 'Drink a glass of water before you go out, and another afterwards.',
    going && 'Afterwards, take a cool shower and use after-sun while your skin is damp.',
    peakUv >= TOO_STRONG_UV && 'UV gets very high around midday. Spend those hours in the shade.',
    !going && peakUv >= PROTECT_FROM_UV && 'Everyday sun counts too. Wear sunscreen and take shade breaks.',
  ].filter((tip) => tip !== false);
  return (
    tips[turn % tips.length] ??
    'Weak sun makes little vitamin D. Oily fish, eggs and fortified foods provide some.'
  );
}
