import type { Outlook, OutlookDay } from '@apricate/rules';

/** What Today's cards draw from. */
export interface TodayProps {
  outlook: Outlook;
  day: OutlookDay;
}
