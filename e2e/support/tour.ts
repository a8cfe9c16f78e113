import axe from 'axe-core';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from './phone';

const FOLDER = 'screenshots';
const GAP = 24;
const VARIANTS = [
  { name: '430-light', width: 430, height: 932, colorScheme: 'light', textScale: 1 },
  { name: '430-dark', width: 430, height: 932, colorScheme: 'dark', textScale: 1 },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light', textScale: 1 },
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark', textScale: 1 },
  { name: '320-large-text', width: 320, height: 640, colorScheme: 'light', textScale: 2 },
];

/** Returns the scrollable overflow in pixels: of the open dialog if there is one, otherwise of the screen. */
function getOverflowHeight() {
  const dialog = document.querySelector('[role=dialog]');
  const scrollers = [...document.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => !dialog || element.contains(dialog));
  return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
}

function scrollAllToTop() {
  for (const element of document.querySelectorAll('div')) element.scrollTop = 0;
}

async function show(phone, { width, height, colorScheme, textScale }) {
  await phone.page.emulateMedia({ colorScheme });
  await phone.set({ textScale });
  await phone.page.setViewportSize({ width, height });
  await phone.page.evaluate(scrollAllToTop);
  await phone.page.waitForTimeout(300);
}

/** Writes the whole length of the screen in each variant, and one sheet with them side by side. */
async function photograph(phone, name) {
  const usual = { ...phone.page.viewportSize(), colorScheme: 'light', textScale: 1 };
  const pictures = [];
  let left = GAP;
  for (const variant of VARIANTS) {
    await show(phone, variant);
    const height = Math.min(1900, variant.height + (await phone.page.evaluate(getOverflowHeight)));
    if (height > variant.height) await show(phone, { ...variant, height });
    const input = await phone.page.screenshot({ path: `${FOLDER}/${variant.name}/${name}.png` });
    pictures.push({ input, left, top: GAP, height });
    left += variant.width + GAP;
  }
  await show(phone, usual);
  const height = Math.max(...pictures.map((picture) => picture.height)) + 2 * GAP;
  mkdirSync(FOLDER, { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: '#888888' } })
    .composite(pictures)
    .toFile(`${FOLDER}/${name}.png`);
}

async function audit({ page }, name) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const options = colorScheme === 'dark' ? { runOnly: ['color-contrast'] } : {};
    const findings = async () => {
      const { violations } = await page.evaluate(
        (given) =>
          window.axe
            .run({ resultTypes: ['violations'], ...given })
            .then((result) => ({ violations: result.violations })),
        options,
      );
      return (
        violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
          )
          // heroui-native's Switch always sets this attribute.
          .filter((finding) => !/^aria-allowed-attr.*not allowed: aria-valuetext/s.test(finding))
      );
    };
    await expect.poll(findings, { message: `${name}, ${colorScheme}` }).toEqual([]);
  }
}

/** A tour walks through screens and calls `see` on each state: axe checks it, or `npm run screenshots` shoots it. */
export const tour = test.extend({
  see: async ({ phone }, provide, { project }) => {
    await provide(async (name, ready) => {
      await expect(ready.first()).toBeVisible();
      await (project.name === 'screenshots' ? photograph : audit)(phone, name);
    });
  },
});
