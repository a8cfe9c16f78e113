import type { Outlook, OutlookDay } from '@apricate/rules';

/** What Today's cards draw from. */
export interface TodayProps {
  outlook: Outlook;
  day: OutlookDay;
  /** For a place other than the selected one: its weather, without the person's minutes and risk. */
  viewOnly?: boolean;
}
