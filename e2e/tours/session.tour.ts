import { at, BEACH } from '../support/phone';
import { tour } from '../support/tour';

tour('a sun session', async ({ phone, see }) => {
  await phone.open({ weather: { uv: 5, uvClear: 6, cloudPct: 40 }, profile: { defaultSpf: 15 } });
  await phone.tap('Start session');
  await see('setup', phone.text('Safe minutes'));
  await phone.tap(/^Start \d+ min$/);
  await phone.wait(32.3);
  await see('timer', phone.button('Pause'));
  await phone.tap('Pause');
  await see('timer-paused', phone.button('Resume'));
  await phone.tap('Resume', 'Back');
  await see('today-running', phone.button(/^Sun session running/));
  await phone.tap(/^Sun session running/);
  await phone.wait(80);
  await see('timer-over', phone.button("I'm out of the sun"));
  await phone.tap("I'm out of the sun");
  await see('summary', phone.button('Save'));
  await phone.tap('I stayed out longer');
  await phone.field('Extra minutes').fill('a while');
  await phone.tap('Done');
  await see('summary-stayed-longer', phone.text('Enter a number'));
});

tour('a sunbed and time outside, with notifications refused', async ({ phone, see }) => {
  await phone.open({
    time: at('12:00'),
    uv: BEACH,
    inbox: { permission: 'denied' },
    profile: { defaultSpf: 30 },
  });
  await phone.tap('Time a sunbed session');
  await see('setup-sunbed', phone.field('Minutes on the sunbed'));
  await phone.choose('Sun');
  await see('setup-blocked', phone.button('Start'));
  await phone.tap('Back', "I'm outside anyway");
  await see('outside-start', phone.button('Start counting'));
  await phone.tap('Start counting');
  await phone.wait(130);
  await see('outside', phone.button('Pause'));
  await phone.tap('End');
  await see('outside-summary', phone.button('Save'));
  await phone.tap('I went in earlier');
  await see('outside-shorten', phone.field('Minutes in the sun'));
});
