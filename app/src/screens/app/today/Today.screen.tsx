import { useNavigation } from '@react-navigation/native';
import { dayAt } from '@apricate/rules';
import BedSingle from 'lucide-react-native/icons/bed-single';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useDeferredValue } from 'react';
import { ConditionsCard } from '@/components/forecast/ConditionsCard';
import { HoursCard } from '@/components/forecast/HoursCard';
import { SkyCard } from '@/components/forecast/SkyCard';
import { ForecastCredit } from '@/components/ForecastCredit';
import { ForecastPending } from '@/components/ForecastPending';
import { LiveSessionCard } from '@/components/LiveSessionCard';
import { Row, RowGroup } from '@/components/Rows';
import { UnsavedNotice } from '@/components/UnsavedNotice';
import { NoPlace } from '@/components/NoPlace';
import { TabLayout } from '@/layouts/Tab.layout';
import { useForecast, useNow, usePlace, useStores } from '@/stores/hooks';
import { OutsideActions } from './components/OutsideActions';
import { PlaceButton } from './components/PlaceButton';
import { PlanCard } from './components/PlanCard';
import { ProtectionCard } from './components/ProtectionCard';
import { Shortcuts } from './components/Shortcuts';
import { StaleNotices } from './components/StaleNotices';

export function TodayScreen(): ReactNode {
  const { forecasts, places } = useStores();
  const { navigate } = useNavigation();
  const place = usePlace();
  const now = useNow();
  const { outlook } = useForecast(place);
  const day = outlook && dayAt(outlook, now);
  // False on the first render only, so that `SkyCard` and the tab bar do not wait for the lower cards.
  const showsLowerCards = useDeferredValue(true, false);
  const refreshPlaceAndForecast = (): Promise<unknown> =>
    Promise.all([places.locate(), place && forecasts.refresh(place, 0)]);

  return (
    <TabLayout title="Apricate" aside={<PlaceButton />} onRefresh={refreshPlaceAndForecast}>
      <LiveSessionCard />
      <UnsavedNotice />
      {!place && <NoPlace />}
      {place && !day && <ForecastPending place={place} />}
      {place && day && <SkyCard place={place} outlook={outlook} day={day} />}
      {showsLowerCards && (
        <>
          {place && day && (
            <>
              <OutsideActions outlook={outlook} />
              <StaleNotices place={place} outlook={outlook} />
              <PlanCard place={place} outlook={outlook} />
              <ConditionsCard outlook={outlook} day={day} />
              <HoursCard outlook={outlook} day={day} />
              <ProtectionCard outlook={outlook} day={day} />
            </>
          )}
          <Shortcuts />
          <RowGroup>
            {day && <Row icon={CalendarDays} title="The week ahead" onPress={() => navigate('Week')} />}
            <Row
              icon={BedSingle}
              title="Time a sunbed session"
              onPress={() => navigate('SessionSetup', { type: 'sunbed' })}
            />
          </RowGroup>
          {day && <ForecastCredit outlook={outlook} />}
        </>
      )}
    </TabLayout>
  );
}
