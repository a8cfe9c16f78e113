import type { Spot } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BandChip } from '@/components/BandChip';
import { Card } from '@/components/Card';
import { uvInWords } from '@/components/HourlyChart';
import { IconBadge } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { distanceLabel, SPOT_KINDS } from './spot-labels';

function Reading({ label, uv }: { label: string; uv: number | null }): ReactNode {
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="axis" className="min-w-7">
        {label}
      </Text>
      {uv === null ? (
        <Text variant="strong" className="py-1 text-sm">
          Unknown
        </Text>
      ) : (
        <BandChip uv={uv} withNumber />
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
        aria-label={`${name}. ${kind.label}, ${distance}. Now ${uvInWords(uvNow)}, peak ${uvInWords(uvPeak)}${selected ? '. Selected' : ''}`}
        onPress={onOpen}
        className="gap-2.5 p-3"
      >
        <View className={cn('flex-row items-center gap-3', onShow && 'pr-12')}>
          <IconBadge of={kind.icon} />
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="note" className="tabular-nums">
              {kind.label} · {distance}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1.5 pl-1">
          <Reading label="Now" uv={uvNow} />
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
