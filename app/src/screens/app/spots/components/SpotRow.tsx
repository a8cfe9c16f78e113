import type { Spot } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BandChip } from '@/components/BandChip';
import { Card } from '@/components/Card';
import { uvInWords } from '@/components/HourlyChart';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { distanceLabel, SPOT_KINDS } from './spot-labels';

const figure = (uv: number | null): string => uvInWords(uv).replace('UV ', '');

function Reading({ label, uv, chip }: { label: string; uv: number | null; chip?: boolean }): ReactNode {
  return (
    <View className="min-h-7 max-w-full flex-row flex-wrap content-center items-center gap-x-1.5">
      <Text variant="axis">{label}</Text>
      {chip && uv !== null ? (
        <BandChip uv={uv} withNumber />
      ) : (
        <Text variant="strong" className="shrink text-sm tabular-nums">
          {figure(uv)}
        </Text>
      )}
    </View>
  );
}

interface Props {
  spot: Spot;
  selected: boolean;
  onOpen: () => void;
  /** Left out where there is no map. */
  onShow?: () => void;
}

export function SpotRow({ spot, selected, onOpen, onShow }: Props): ReactNode {
  const { name, uvNow, uvPeak } = spot;
  const [kind, distance] = [SPOT_KINDS[spot.kind], distanceLabel(spot.distanceKm)];
  return (
    <Card className={cn('mx-4 mb-2 border-2 p-0', selected ? 'border-accent' : 'border-transparent')}>
      <Tappable
        aria-label={`${name}. ${kind.label} · ${distance}. UV now ${figure(uvNow)}, peak ${figure(uvPeak)}${selected ? '. Selected' : ''}`}
        onPress={onOpen}
        className="gap-2 px-3.5 py-3"
      >
        <View className={cn('gap-0.5', onShow && 'pr-12')}>
          <Text variant="strong">{name}</Text>
          <View className="flex-row items-center gap-1.5">
            <Icon of={kind.icon} size={16} color="accent-soft-foreground" />
            <Text variant="note" className="shrink tabular-nums">
              {kind.label} · {distance}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Reading label="UV now" uv={uvNow} chip />
          <Reading label="Peak" uv={uvPeak} />
        </View>
      </Tappable>
      {onShow && (
        <View className="absolute top-2 right-2">
          <PillButton
            label={`Show ${name} on the map`}
            icon={MapPin}
            iconOnly
            variant={selected ? 'primary' : 'ghost'}
            onPress={onShow}
          />
        </View>
      )}
    </Card>
  );
}
