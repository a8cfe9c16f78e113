import { uvBand, type UvBand } from '../uv';

/** From this temperature, water breaks come more often. */
export const HOT_C = 28;

const BY_BAND: Record<UvBand, string> = {
  low: 'Most skin needs no protection right now. Sunglasses help on a bright day.',
  moderate: 'Put on SPF 30 or more and a hat if you will be out for a while.',
  high: 'Wear SPF 30 or more, a hat and sunglasses, and take breaks in the shade.',
  'very-high': 'Keep to the shade. Cover up, and use SPF 50 on what is left bare.',
  extreme: 'Stay indoors if you can. Outside, cover up and use SPF 50.',
};

/** One line of sun care for an hour's UV and heat. */
export function careTip(uv: number, tempC: number | null): string {
  const sun =
    uv === 0 ? 'No UV now. After a day outside, moisturise and let your skin rest.' : BY_BAND[uvBand(uv)];
  if (tempC !== null && tempC >= HOT_C) return `${sun} It is hot, so keep water with you.`;
  if (tempC !== null && tempC < 16 && uvBand(uv) !== 'low') return `${sun} Cool air does not weaken UV.`;
  return sun;
}
