import {
  careTip,
  clockLabel,
  conditionsAt,
  noWindowReason,
  placeClock,
  protectionHours,
  uvAt,
} from '@apricate/rules';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AlertsNotice } from '@/components/AlertsNotice';
import { Card } from '@/components/Card';
import type { ForecastCardProps } from '@/components/forecast/card-props';
import { Notice } from '@/components/Notice';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { NO_WINDOW_TEXTS } from '@/lib/offer';
import { useReapplyDue } from '@/lib/useReapplyDue';
import { useHour12, useLiveSession, useNow, useStores } from '@/stores/hooks';

function hoursText({ outlook, day }: ForecastCardProps, hour12: boolean): string {
  const hours = protectionHours(outlook.curve, day);
  const clock = (at: number): string => placeClock(outlook, at, hour12);
  if (hours) return `UV is 3 or more from ${clock(hours.from)} to ${clock(hours.to)}`;
  return noWindowReason(outlook.curve, day, day.from) === 'unknown'
    ? NO_WINDOW_TEXTS.unknown
    : 'UV stays under 3 all day';
}

/** The hours that need protection, a tip for this one, and sunscreen without a session. */
export function ProtectionCard({ outlook, day }: ForecastCardProps): ReactNode {
  const { sunscreen } = useStores();
  const [now, hour12, due] = [useNow(), useHour12(), useReapplyDue()];
  const underWay = useLiveSession()?.end === null;
  const stopped = useStore(sunscreen, (clock) => clock?.reminders === 'stopped') && !underWay;
  const { uv, tempC } = conditionsAt(outlook, now);
  const afterDark = due !== null && uvAt(outlook.curve, Math.max(now, due), 'uvClear') === 0;
  const running = due !== null && !stopped && !(afterDark && due <= now);

  return (
    <Card title="Protection" note={hoursText({ outlook, day }, hour12)}>
      {uv !== null && <Text>{careTip(uv, tempC)}</Text>}
      {running && due <= now && <Notice icon={SprayCan} tone="warning" title="Time to reapply" />}
      {running && due > now && (
        <Notice
          icon={SprayCan}
          tone="success"
          title="Sunscreen is on"
          text={afterDark ? 'It lasts until the sun is gone.' : `Reapply at ${clockLabel(due, hour12)}.`}
        />
      )}
      {running && <AlertsNotice />}
      <ButtonRow>
        <PillButton
          label={running ? 'Reapplied' : 'I put sunscreen on'}
          icon={SprayCan}
          variant="tertiary"
          className="grow"
          onPress={sunscreen.applyForTheDay}
        />
        {running && !underWay && (
          <PillButton
            label="Stop reminders"
            variant="tertiary"
            className="grow"
            onPress={sunscreen.stopReminders}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
