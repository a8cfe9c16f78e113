import { bestWindow, noWindowReason, type Place, placeClock, placeSpan } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { zoneLabel } from '@/components/ForecastCredit';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { UvCard } from './UvCard';
import { spfLabel } from '@/lib/format';
import { BLOCK_TEXTS, NO_WINDOW_TEXTS, useOffer } from '@/lib/offer';
import { useHour12, useLiveSession, useNow, useProfile } from '@/stores/hooks';
import type { ForecastCardProps } from './card-props';

function Answer({ label, value, note }: { label: string; value: string; note: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}. ${note}`} className="max-w-full grow">
      <Text variant="label" className="text-white/85">
        {label}
      </Text>
      <Text variant="figure" className="text-xl text-white">
        {value}
      </Text>
      <Text variant="note" className="text-white/90">
        {note}
      </Text>
    </View>
  );
}

function BestTime({ outlook, day }: ForecastCardProps): ReactNode {
  const [now, hour12] = [useNow(), useHour12()];
  const best = bestWindow(outlook.curve, day, now);
  const label = 'Best tan window';
  if (!best) {
    return (
      <Answer
        label={label}
        value="No safe window today"
        note={NO_WINDOW_TEXTS[noWindowReason(outlook.curve, day, now)]}
      />
    );
  }
  const value =
    best.from <= now ? `Now–${placeClock(outlook, best.to, hour12)}` : placeSpan(outlook, best, hour12);
  return <Answer label={label} value={value} note={zoneLabel(outlook, now) ?? 'UV from 3 to 6'} />;
}

/** The current UV with the best window and, unless `viewOnly` or a session is active, the safe minutes. */
export function SkyCard({ place, outlook, day, viewOnly }: ForecastCardProps & { place: Place }): ReactNode {
  const { navigate } = useNavigation();
  const { defaultSpf } = useProfile();
  const { block, minutes } = useOffer(defaultSpf);
  const showsSessionStart = useLiveSession()?.end !== null && !viewOnly;

  return (
    <UvCard place={place} outlook={outlook}>
      <View className="flex-row flex-wrap gap-3">
        {showsSessionStart && (
          <Answer
            label="Safe in the sun"
            value={block ? 'Not now' : `${minutes} min`}
            note={
              block
                ? BLOCK_TEXTS[block].title
                : defaultSpf
                  ? `With ${spfLabel(defaultSpf)}`
                  : 'Without sunscreen'
            }
          />
        )}
        <BestTime outlook={outlook} day={day} />
      </View>
      {showsSessionStart && (
        <PillButton
          label="Start session"
          icon={Play}
          large
          variant={block ? 'tertiary' : 'primary'}
          disabled={block === 'too-strong' || block === 'used-up'}
          onPress={() => navigate('SessionSetup')}
        />
      )}
    </UvCard>
  );
}
