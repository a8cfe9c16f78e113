import { uvAt } from '@apricate/rules';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AlertsNotice } from '@/components/AlertsNotice';
import { BandChip } from '@/components/BandChip';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { SpfPicker } from '@/components/SpfPicker';
import { StateCard } from '@/components/StateCard';
import { SunscreenDueNotice } from '@/components/SunscreenDueNotice';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { BLOCK_TEXTS, type Offer, useOffer } from '@/lib/offer';
import { useStart } from '@/lib/useStart';
import { usePlace, useProfile } from '@/stores/hooks';
import { TurnsRow } from './TurnsRow';

const SHORTER_MIN = [15, 30, 60];

function SafeMinutesCard({ offer: { block, minutes, why, exposure } }: { offer: Offer }): ReactNode {
  const place = usePlace();
  const uv = uvAt(exposure.curve, exposure.now);
  if (block) {
    return (
      <StateCard
        icon={block === 'no-sun' ? Moon : TriangleAlert}
        tone={block === 'too-strong' ? 'danger' : 'accent'}
        {...BLOCK_TEXTS[block]}
      />
    );
  }
  return (
    <Card className="items-center gap-3 py-5">
      <View
        accessible
        role="group"
        aria-label={`Safe minutes: ${minutes}. ${why}`}
        className="max-w-full items-center"
      >
        <Text variant="label">Safe minutes</Text>
        <Text variant="display" className="text-[72px] leading-[80px]">
          {minutes}
        </Text>
        <Text className="text-center">{why}</Text>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-2">
        <Text variant="note" className="shrink">
          UV {place?.isCurrent ? 'where you are' : `in ${place?.name}`}
        </Text>
        {uv !== null && <BandChip uv={uv} withNumber />}
      </View>
    </Card>
  );
}

export function SunSetup({
  typePicker,
  wantedMin = Infinity,
}: {
  typePicker: ReactNode;
  wantedMin?: number;
}): ReactNode {
  const [spf, setSpf] = useState(useProfile().defaultSpf);
  const [turns, setTurns] = useState(true);
  const [longest, setLongest] = useState(wantedMin);
  const offer = useOffer(spf);
  const start = useStart();
  const minutes = Math.min(longest, offer.minutes);
  const lengths = [...new Set([...SHORTER_MIN, wantedMin])]
    .filter((length) => length < offer.minutes)
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: String(value), spoken: `${value} min` }));
  const footer = (
    <PillButton
      label={offer.block ? 'Start' : `Start ${minutes} min`}
      icon={Play}
      large
      disabled={offer.block !== null}
      onPress={() => start({ type: 'sun', spf, turns, minutes })}
    />
  );

  return (
    <DetailLayout title="New session" footer={footer}>
      {typePicker}
      <SafeMinutesCard offer={offer} />
      <AlertsNotice />
      {!offer.block && spf > 0 && <SunscreenDueNotice />}
      {(!offer.block || offer.block === 'used-up') && (
        <Card className="gap-3">
          <Text variant="strong">Sunscreen you are wearing (SPF)</Text>
          <SpfPicker value={spf} onChange={setSpf} />
          {lengths.length > 0 && (
            <>
              <Text variant="strong">Length (min)</Text>
              <Segmented
                label="Length"
                options={[...lengths, { value: Infinity, label: 'Full', spoken: 'All safe minutes' }]}
                value={longest < offer.minutes ? longest : Infinity}
                onChange={setLongest}
              />
            </>
          )}
        </Card>
      )}
      {!offer.block && <TurnsRow minutes={minutes} value={turns} onChange={setTurns} />}
    </DetailLayout>
  );
}
