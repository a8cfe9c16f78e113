import { DAY, planDays, shiftDate, summarise } from '../src';
import { at, BEACH, hhmm, outlookOf, PROFILE, startAt } from './samples';

export const PLAN = {
  id: 'plan',
  createdAt: at('06:00'),
  startDate: '2027-06-15',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  times: ['morning'],
  skipped: [],
};

const SESSION = summarise(startAt('10:00', outlookOf(4), { minutes: 10 }), at('10:10'));

/** Ten logged minutes at 10:00, so many days after the usual day. */
export const logged = (day, edit = {}) => ({
  ...SESSION,
  date: shiftDate(SESSION.date, day),
  startAt: SESSION.startAt + day * DAY,
  endAt: SESSION.endAt + day * DAY,
  ...edit,
});

/** Type II without sunscreen, at 06:00 on the Spanish coast at the Greenwich meridian, with a week of BEACH ahead. */
export const factsOf = ({ uv = BEACH, profile = {}, ...facts } = {}) => ({
  now: at('06:00'),
  profile: { ...PROFILE, ...profile },
  place: { lat: 40, lon: 0 },
  outlook: outlookOf(uv, { days: 7 }),
  sessions: [],
  live: null,
  doseTodayJm2: 0,
  ...facts,
});

export const daysOf = (facts = {}, plan = {}) => planDays({ ...PLAN, ...plan }, factsOf(facts));

/** "09:00 12", or the state of a day without a session. */
export const brief = ({ session, state, offset }) =>
  session ? `${hhmm(session.from + offset)} ${session.minutes}` : state;
