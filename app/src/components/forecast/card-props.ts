import type { Outlook, OutlookDay } from '@apricate/rules';

/** Props shared by the forecast cards on Today and on a spot's screen. */
export interface ForecastCardProps {
  outlook: Outlook;
  day: OutlookDay;
  /** For a place other than the selected one: its weather, without the person's minutes and risk. */
  viewOnly?: boolean;
}
