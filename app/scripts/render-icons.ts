import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inIcons = (name: string): string =>
  fileURLToPath(new URL(`../src/assets/icons/${name}`, import.meta.url));

const SKY = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#073b8f"/><stop offset="1" stop-color="#1672d4"/>
  </linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;
const WHITE = '<rect width="100%" height="100%" fill="#fff"/>';

interface Icon {
  side: number;
  /** The mark's share of the side. Android keeps only the middle 61 % of an adaptive icon for certain. */
  mark?: number;
  sky?: boolean;
  white?: boolean;
}

const ICONS: Record<string, Icon> = {
  icon: { side: 1024, mark: 0.78, sky: true },
  'adaptive-background': { side: 432, sky: true },
  'adaptive-foreground': { side: 1024, mark: 0.56 },
  'adaptive-monochrome': { side: 1024, mark: 0.52, white: true },
  notification: { side: 96, mark: 1, white: true },
  splash: { side: 1024, mark: 1 },
  favicon: { side: 96, mark: 1 },
};

function square(side: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${content}</svg>`,
  );
}

async function render(name: string, { side, mark, sky, white }: Icon): Promise<void> {
  const drawn =
    mark &&
    (await sharp(inIcons('mark.svg'))
      .resize(Math.round(side * mark))
      .toBuffer());
  const picture = sharp(square(side, sky ? SKY : '')).composite([
    ...(drawn ? [{ input: drawn }] : []),
    ...(white ? [{ input: square(side, WHITE), blend: 'in' as const }] : []),
  ]);
  // The App Store refuses an icon with an alpha channel.
  await (sky ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(inIcons(`${name}.png`));
}

for (const [name, icon] of Object.entries(ICONS)) void render(name, icon);
