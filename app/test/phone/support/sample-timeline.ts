import { widgetTimeline } from '@apricate/rules';
import { at, BEACH, outlookOf } from '../../../../rules/test/samples';

export const NOW = at('13:00');

/** The beach day from its peak on, with two unknown hours in the evening. */
export const TIMELINE = widgetTimeline({
  now: NOW,
  outlook: outlookOf(BEACH.map((uv, hour) => (hour === 20 || hour === 21 ? null : uv))),
  place: 'Dakar',
  hour12: false,
});

export const TEXTS = {
  small: ['UV · Dakar', '10.0', 'Very high', 'Peak 10.0 at 13:00', 'updated 00:00'],
  chart: ['06', '09', '12', '15', '18', '21', 'Test'],
  prompt: ['Open Apricate', 'to see the UV now'],
};
