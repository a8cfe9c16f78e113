import type { ScoredScan } from '@apricate/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useSheet } from '@/lib/useSheet';
import { useWhen } from '../hooks/useScans';
import { ScanList } from './ScanList';
import { ScanPhoto } from './ScanPhoto';

interface Props {
  label: string;
  scan: ScoredScan;
  /** The scans that can take its place. */
  others: ScoredScan[];
  onChange: (scan: ScoredScan) => void;
}

export function CompareSide({ label, scan, others, onChange }: Props): ReactNode {
  const { day, time, full } = useWhen(scan);
  const [choose, sheet] = useSheet();
  return (
    <>
      <Tappable
        aria-label={`${label}: ${full}`}
        disabled={others.length === 0}
        onPress={choose}
        className="flex-1 gap-2"
      >
        <Text variant="label" className="text-center">
          {label}
        </Text>
        <View>
          <ScanPhoto id={scan.id} className="aspect-3/4 w-full rounded-2xl" />
          {others.length > 0 && (
            <IconBadge of={ChevronDown} tone="plain" className="absolute right-2 bottom-2 bg-surface" />
          )}
        </View>
        <View>
          <Text variant="strong" className="text-center">
            {day}
          </Text>
          <Text variant="note" className="text-center">
            {time}
          </Text>
        </View>
      </Tappable>
      <Sheet {...sheet} title="Choose a scan">
        <ScanList
          scans={others}
          onPick={(other) => {
            sheet.onClose();
            onChange(other);
          }}
        />
      </Sheet>
    </>
  );
}
