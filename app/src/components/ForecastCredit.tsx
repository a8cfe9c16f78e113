import { type Outlook, phoneOffset, placeOffset, updatedLabel } from '@apricate/rules';
import type { ReactNode } from 'react';
import { useHour12, useNow } from '@/stores/hooks';
import { Text } from './Text';

/** "Brisbane time" when the place's clock is not the phone's. */
export function zoneLabel(outlook: Outlook, now: number): string | undefined {
  if (placeOffset(outlook, now) === phoneOffset(now)) return undefined;
  const city = outlook.timezone.split('/').at(-1)?.replaceAll('_', ' ');
  return outlook.timezone.startsWith('Etc/') ? 'local time' : `${city} time`;
}

/** The forecast's source and age. It goes wherever forecast data is shown. */
export function ForecastCredit({ outlook }: { outlook: Outlook }): ReactNode {
  const updated = updatedLabel(outlook.fetchedAt, useNow(), useHour12());
  return (
    <Text variant="note" className="px-2 text-center">
      {outlook.source} · {updated}
    </Text>
  );
}
