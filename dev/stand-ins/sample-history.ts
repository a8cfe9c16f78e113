import { pastSession, phoneDate, type Session, SHADES, shiftDate, type SkinType } from '@apricate/rules';

/** Minutes after midnight. */
const SLOTS = [9 * 60, 13 * 60, 17 * 60];
const TAN_CYCLE_DAYS = 90;
const NOTES = [
  'Windy on the beach',
  'Pool with the kids 🏊',
  'Shoulders felt warm afterwards',
  'Terraza, café y un libro',
];

type Wish = { seed: number; now: number; skinType?: SkinType } & ({ count: number } | { days: number });

/** The Park–Miller generator: numbers from 0 up to 1, the same for the same seed. */
function seeded(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/**
 * A believable log up to yesterday, newest first, counted by the real rules. Today is left free for a session.
 * `days` gives a session on most days. `count` gives two or three a day, so 5,000 span some five years.
 */
export function sampleHistory({ seed, now, skinType = 2, ...size }: Wish): Session[] {
  const { count, days } = { count: Infinity, days: Infinity, ...size };
  const random = seeded(seed);
  const upTo = (most: number): number => Math.floor(random() * (most + 1));
  const sessions: Session[] = [];

  for (let ago = 1; ago <= days && sessions.length < count; ago += 1) {
    const date = shiftDate(phoneDate(now), -ago);
    const tan = Math.round(1 + Math.cos((2 * Math.PI * ago) / TAN_CYCLE_DAYS));
    const day: Session[] = [];
    for (const slot of SLOTS.filter(() => random() < ('days' in size ? 0.3 : 0.85))) {
      const type = random() < 0.25 ? 'outside' : random() < 0.08 ? 'sunbed' : 'sun';
      const bare = type === 'sun' && random() < 0.4;
      const session = pastSession(
        {
          ...{ id: `sample-${date}-${slot}`, type, date, start: slot + 5 * upTo(12) },
          minutes: type === 'sunbed' ? 4 + upTo(4) : bare ? 8 + upTo(10) : 25 + 5 * upTo(12),
          spf: bare ? 0 : 30,
          uv: 3 + 3 * random(),
        },
        { now, skinType, place: null, curve: [], others: day },
      );
      if ('fault' in session) throw new Error(`A sample session was refused: ${session.fault}`);
      const shade = random() < 0.6 ? (SHADES[tan] ?? null) : null;
      day.unshift({ ...session, shade, note: NOTES[upTo(4 * NOTES.length)] ?? '' });
    }
    sessions.push(...day);
  }
  return sessions.slice(0, count);
}
