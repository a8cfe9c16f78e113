import { BEACH } from './phone';

const INPUT_TEXTS = ['', '5', ' 1 000 ', '−400', '9:30', 'b', 'lots', '<b>🌞</b>', '99999'];
const CLOCK_JUMP_MINUTES = [-90, -5, 45, 200, 1380];

function pickItem(items, randomInt) {
  return items[randomInt % items.length];
}

/** Runs in the page. Clicks one enabled control, or types `text` into it, and returns its accessible name. */
function activateControlInPage({ randomInt, text }) {
  // These open a system dialog, erase all data or are one of a chart's many bars.
  const EXCLUDED_NAMES = /Data credits|Directions|backup|photo|selfie|gallery|Delete everything|· UV/i;
  // These are weighted, so that a short walk completes a session.
  const SESSION_NAMES = /^(Start|Save|Pause|Resume|End|Back|Today$|I'm out|Sun(bed)? session|Time outside)/;
  const SESSION_WEIGHT = 5;
  const CONTROLS = 'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

  const getName = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const topDialog = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const candidates = [...(topDialog ?? document).querySelectorAll(CONTROLS)]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    )
    .filter((element) => !EXCLUDED_NAMES.test(getName(element)))
    .flatMap((element) => Array(SESSION_NAMES.test(getName(element)) ? SESSION_WEIGHT : 1).fill(element));
  const control = candidates[randomInt % candidates.length];
  if (!control) return 'no control';

  const name = getName(control);
  if (control.matches('input, textarea')) {
    control.select();
    document.execCommand('insertText', false, text);
  } else {
    control.click();
  }
  return name;
}

function activateControl(phone, randomInt) {
  const text = pickItem(INPUT_TEXTS, Math.floor(randomInt / 256));
  return phone.page.evaluate(activateControlInPage, { randomInt, text });
}

async function advanceClock(phone, randomInt) {
  const minutes = 1 + (randomInt % 20);
  await phone.wait(minutes);
  return `wait ${minutes} min`;
}

async function jumpClock(phone, randomInt) {
  const minutes = pickItem(CLOCK_JUMP_MINUTES, randomInt);
  await phone.wait(minutes);
  return `clock jump ${minutes} min`;
}

async function changeConnectivity(phone, randomInt) {
  const offline = randomInt % 3 === 0;
  await phone.set({ offline });
  return offline ? 'offline' : 'online';
}

async function changeServerBehaviour(phone, randomInt) {
  const uv = pickItem([BEACH, BEACH, BEACH, BEACH, 2, 4, 6, 8], randomInt);
  const faults = { failing: randomInt % 5 === 0, refusing: randomInt % 7 === 0, delayMs: randomInt % 300 };
  await phone.set({ fakeServer: { weather: { uv }, ...faults } });
  return `server ${JSON.stringify(faults)}`;
}

async function suspendAndReopenApp(phone, randomInt) {
  const state = pickItem(['background', 'closed'], randomInt);
  const minutes = randomInt % 29;
  await phone.set({ app: state });
  await phone.wait(minutes);
  await phone.set({ app: 'open' });
  return `${state} for ${minutes} min`;
}

/** Each action takes `(phone, randomInt)` and resolves with a description. Four in five use a control. */
export const RANDOM_ACTIONS = [
  advanceClock,
  jumpClock,
  changeConnectivity,
  changeServerBehaviour,
  suspendAndReopenApp,
  ...Array(20).fill(activateControl),
];
