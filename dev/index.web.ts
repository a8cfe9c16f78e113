import '@apricate/app/global.css';
import './browser/desk.css';
import { registerRootComponent } from 'expo';
import bold from '@/assets/fonts/Figtree-Bold.ttf';
import medium from '@/assets/fonts/Figtree-Medium.ttf';
import regular from '@/assets/fonts/Figtree-Regular.ttf';
import semibold from '@/assets/fonts/Figtree-SemiBold.ttf';
import { billing, storeAccount } from './browser/billing';
import { Desk } from './browser/Desk';
import { mapsApp } from './browser/map';
import { inbox, moveClock, notifier, now, world } from './browser/world';

// On a phone the fonts are part of the native build.
for (const [weight, uri] of Object.entries({
  Regular: regular,
  Medium: medium,
  SemiBold: semibold,
  Bold: bold,
})) {
  document.fonts.add(new FontFace(`Figtree-${weight}`, `url("${uri}")`, { display: 'swap' }));
}

/** What the browser tests reach as `window.dev`. */
const controls = {
  world,
  inbox,
  notifier,
  now,
  moveClock,
  mapsApp,
  billing,
  storeAccount,
};

Object.assign(window, { dev: controls });
registerRootComponent(Desk);
