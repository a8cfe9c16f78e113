import { type Measure, MEASURES, type ScoredScan } from '@apricate/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { ChangeChip } from './ChangeChip';
import { MEASURE_WORDS, scoreLabel } from './measures';

export function SmallRing({ scan, measure }: { scan: ScoredScan; measure: Measure }): ReactNode {
  return (
    <Ring share={scan[measure] / 100} label={scoreLabel(scan, measure)} size={62}>
      <Text variant="display" className="text-[20px] leading-6">
        {scan[measure]}
      </Text>
    </Ring>
  );
}

/** The four scores, each with its change when there is an earlier scan. */
export function ScoreRings({ scan, earlier }: { scan: ScoredScan; earlier?: ScoredScan }): ReactNode {
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-5">
      {MEASURES.map((measure) => (
        <View key={measure} className="w-1/2 items-center gap-1 px-1">
          <Ring share={scan[measure] / 100} label={scoreLabel(scan, measure)} size={112}>
            <Text variant="display" className="text-[32px] leading-9">
              {scan[measure]}
            </Text>
            <Text variant="axis">{measure === 'skinAge' ? 'years' : 'of 100'}</Text>
          </Ring>
          <Text variant="strong" aria-hidden className="text-center text-sm">
            {MEASURE_WORDS[measure].name}
          </Text>
          {earlier && <ChangeChip pair={[earlier, scan]} measure={measure} />}
        </View>
      ))}
    </View>
  );
}
