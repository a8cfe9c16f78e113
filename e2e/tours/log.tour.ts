import { readFileSync } from 'node:fs';
import { exported, history, pickFile } from '../support/history';
import { at, BEACH, expect } from '../support/phone';
import { tour } from '../support/tour';

tour('six weeks of history', async ({ phone, see }) => {
  await phone.open({
    time: at('16:20'),
    uv: BEACH,
    records: history({ days: 42 }),
    profile: { goalShade: 4 },
    path: '/vitamin-d',
  });
  await phone.tap('Adjust');
  await phone.field('Amount (IU)').fill('400');
  await see('vitamin-d-adjust', phone.button('Add to today'));
  await phone.tap('Add to today');
  await see('vitamin-d', phone.text('+400'));
  await phone.tab('Log');
  await see('log', phone.button(/^Sun session/));
  await phone.tap(/^Shade /);
  await see('progress', phone.text('Your shade'));
  await phone.tap('Back');
  await phone
    .button(/^Sun session/)
    .first()
    .click();
  await see('logged-session', phone.button('Delete session'));
  await phone.tap('Delete session');
  await see('log-undo', phone.button('Undo'));
});

tour.describe('on a 12-hour phone', () => {
  tour.use({ locale: 'en-US-u-hc-h12' });

  tour('an empty log in a weak sun', async ({ phone, see }) => {
    await phone.open({ time: at('16:20'), uv: 2, profile: { skinType: 6 }, path: '/vitamin-d' });
    await see('vitamin-d-weak', phone.text('too weak'));
    await phone.tab('Log');
    await see('log-empty', phone.text('No sessions yet'));
    await phone.tap('Add a past session');
    await phone.choose('30 min');
    await see('past-session', phone.text('What it adds'));
    await phone.tap('Earlier day');
    await phone.field('Start time').fill('230');
    await phone.tap('Add to log');
    await see('past-session-unclear', phone.text('Choose am or pm'));
  });
});

tour('a restore', async ({ phone, see }) => {
  const backup = readFileSync('app/test/fixtures/format-1/backup.json', 'utf8');
  await phone.open({ uv: 5, records: { sunscreen: '{"appliedAt":' }, path: '/settings' });
  await see('settings-set-aside', phone.text('1 record could not be read'));
  await phone.tap('Restore a backup');
  await see('restore', phone.button('Choose a file'));
  await pickFile(phone, backup.slice(0, 900));
  await see('restore-refused', phone.text('cut off'));
  await pickFile(phone, backup);
  await see('restore-preview', phone.text('In this backup'));
});

tour('data of a newer format', async ({ phone, see }) => {
  await phone.open({ records: { format: 2 } });
  await see('newer-data', phone.text('Update Apricate to go on'));
});

tour('a screen that throws offers an export and a retry', async ({ phone, see }) => {
  await phone.open({ uv: 5, records: history({ count: 3 }), world: { app: 'closed' } });
  await expect(phone.text('Apricate is closed')).toBeVisible();
  // A native module that fails as the screens mount. React reports what the boundary catches to the console.
  const mend = await phone.page.evaluateHandle(() => {
    const [{ onTap }, { error }] = [window.dev.notifier, console];
    console.error = () => {};
    window.dev.notifier.onTap = () => {
      throw new Error('The notification module is missing.');
    };
    return () => void [Object.assign(window.dev.notifier, { onTap }), Object.assign(console, { error })];
  });
  await phone.set({ app: 'open' });
  await see('crash', phone.text('Something went wrong'));
  expect(JSON.parse(await exported(phone)).sessions).toHaveLength(3);
  await mend.evaluate((run) => run());
  await phone.tap('Try again');
  await expect(phone.button('Start session')).toBeVisible();
});

tour('editing the vitamin D goal', async ({ phone, see }) => {
  await phone.open({ uv: 5, path: '/vitamin-d' });
  await phone.tap('Edit goal');
  await see('vitamin-d-goal', phone.field('Goal (IU)'));
});
