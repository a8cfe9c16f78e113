import type { Scan } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useWhen } from '../hooks/useScans';
import { ScanPhoto } from './ScanPhoto';

const FIRST_PAGE = 10;

function summaryOf(scan: Scan): string {
  if (scan.status === 'done') return `Tan ${scan.tan}, evenness ${scan.evenness}`;
  return scan.status === 'pending' ? 'Analysing…' : 'Failed, no scores';
}

function ScanRow({ scan, onPress }: { scan: Scan; onPress: () => void }): ReactNode {
  const [{ full }, summary] = [useWhen(scan), summaryOf(scan)];
  return (
    <Tappable aria-label={`${full}: ${summary}`} onPress={onPress} className="flex-row items-center gap-3">
      <View aria-hidden>
        <ScanPhoto id={scan.id} className="size-14 rounded-2xl" />
      </View>
      <View className="flex-1">
        <Text variant="strong">{full}</Text>
        <Text variant="note" className={cn(scan.status === 'failed' && 'text-danger-soft-foreground')}>
          {summary}
        </Text>
      </View>
      <Icon of={ChevronRight} color="muted" />
    </Tappable>
  );
}

interface Props<T> {
  scans: readonly T[];
  onPick: (scan: T) => void;
}

/** The newest scans, and older ones on request, so that a long history opens as fast as a short one. */
export function ScanList<T extends Scan>({ scans, onPick }: Props<T>): ReactNode {
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <View className="gap-3">
      {scans.slice(0, shown).map((scan) => (
        <ScanRow key={scan.id} scan={scan} onPress={() => onPick(scan)} />
      ))}
      {scans.length > shown && (
        <PillButton label="Show older scans" variant="tertiary" onPress={() => setShown(2 * shown)} />
      )}
    </View>
  );
}
