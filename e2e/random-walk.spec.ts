import fc from 'fast-check';
import { at, BEACH, expect, test } from './support/phone';
import { PREMIUM } from './support/premium';
import { RANDOM_ACTIONS } from './support/random-actions';

const SEED = Number(process.env.SEED ?? 20270615);
const STEP_COUNT = Number(process.env.STEPS ?? 200);

/** Runs in the page. Compares the pending alerts with the stored session, without using the app's rules. */
function findAlertViolations() {
  const session = JSON.parse(localStorage.getItem('apricate\\live-session'));
  const isRunning = session && !session.end && session.pausedAt === null;
  const isAwaitingReview = session?.end?.by === 'countdown' && !session.reviewed;
  const pending = window.dev.inbox.getState().pending.filter(({ id }) => !id.startsWith('test'));
  const violations = [];

  if (pending.length > 48) violations.push(`${pending.length} alerts are pending`);
  for (const { id } of pending) {
    const [kind, sessionId] = id.split(':');
    if (['window', 'high-uv', 'reapply'].includes(kind)) continue;
    const isExpected =
      sessionId === session?.id && (isRunning || (isAwaitingReview && kind === 'head-inside'));
    if (!isExpected) violations.push(`${id} is stale`);
  }
  if (isRunning && session.limitMs !== null) {
    const pausedMs = session.pauses.reduce((total, pause) => total + pause.to - pause.from, 0);
    const endsAt = session.startAt + session.limitMs + pausedMs;
    if (!pending.some((alert) => alert.id.startsWith('go-inside') && alert.at === endsAt)) {
      violations.push(`no go-inside alert is pending at ${endsAt}`);
    }
  }
  return violations;
}

async function listStorageKeys(phone, prefix) {
  return Object.keys(await phone.stored()).filter((key) => key.startsWith(prefix));
}

// The `phone` fixture fails the test on an uncaught exception or a console error.
test(`a random walk keeps saved sessions and pending alerts consistent (seed ${SEED})`, async ({
  phone,
  page,
}) => {
  test.setTimeout(60_000 + STEP_COUNT * 1000);
  await phone.open({ ...PREMIUM, time: at('09:00'), uv: BEACH });
  await phone.startSession();
  await phone.wait(5);
  await phone.tap('End', 'Save');
  await expect.poll(() => listStorageKeys(phone, 'session/')).toHaveLength(1);

  const step = fc.noBias(fc.tuple(fc.constantFrom(...RANDOM_ACTIONS), fc.nat()));
  const actionLog = [];
  for (const [runAction, randomInt] of fc.sample(step, { seed: SEED, numRuns: STEP_COUNT })) {
    const keysBefore = await listStorageKeys(phone, 'session/');
    const description = await runAction(phone, randomInt);
    actionLog.push(description);
    const message = `after step ${actionLog.length}: ${actionLog.slice(-8).join(' → ')}`;

    await expect.poll(() => page.evaluate(findAlertViolations), { message }).toEqual([]);
    const keysAfter = await listStorageKeys(phone, 'session/');
    const removedKeys = keysBefore.filter((key) => !keysAfter.includes(key));
    expect(removedKeys.length, message).toBeLessThanOrEqual(description.startsWith('Delete') ? 1 : 0);
    expect(await listStorageKeys(phone, 'unreadable/'), message).toEqual([]);
  }
});
