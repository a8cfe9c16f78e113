import sharp from 'sharp';
import { expect } from './phone';
import { PREMIUM } from './premium';

/** No spot within 30 km, and Barcelona's beaches within 100. */
export const MANRESA = { lat: 41.73, lon: 1.83 };

export const openSpots = (phone, options = {}) => phone.open({ ...PREMIUM, path: '/spots', ...options });
export const row = (phone, name) => phone.button(new RegExp(`^${name}\\. `));
export const pin = (phone, name = '[^.]+') => phone.button(new RegExp(`^${name}, UV `));

/** Waits until the local provider's land and its sea each cover a tenth of the map. */
export async function expectCoast({ page }) {
  const lesserShare = async () => {
    const clip = await page.getByRole('region', { name: 'Map' }).boundingBox();
    const pixels = await sharp(await page.screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer();
    const colours = pixels.toString('hex').match(/.{6}/g);
    const share = (colour) => colours.filter((each) => each === colour).length / colours.length;
    return Math.min(share('f6ecd9'), share('b5dbea'));
  };
  // The provider reads the world's coastline for its first tile.
  await expect.poll(lesserShare, { timeout: 60_000 }).toBeGreaterThan(0.1);
}
