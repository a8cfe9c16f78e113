import { MEASURES, type ScoredScan } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { useWhen } from '../hooks/useScans';
import { MEASURE_WORDS } from './measures';
import { NotMedical } from './NotMedical';
import { ScanPhoto } from './ScanPhoto';
import { ScoreRings } from './ScoreRings';

export function Scores({ scan, earlier }: { scan: ScoredScan; earlier?: ScoredScan }): ReactNode {
  const [{ navigate }, when] = [useNavigation(), useWhen(scan)];
  return (
    <>
      <Card className="flex-row flex-wrap items-center">
        <ScanPhoto id={scan.id} className="h-32 w-24 rounded-2xl" />
        <View className="shrink grow basis-48 gap-1">
          <Text variant="heading">{when.full}</Text>
          <Text variant="note" className="text-foreground">
            {scan.comment}
          </Text>
        </View>
      </Card>
      <Card title="Scores" note={earlier && 'With the change since the scan before.'}>
        <ScoreRings scan={scan} earlier={earlier} />
        {earlier && (
          <PillButton
            label="Compare"
            icon={Columns}
            variant="tertiary"
            onPress={() => navigate('CompareScans', { id: scan.id })}
          />
        )}
      </Card>
      <NotMedical />
      <Card title="What the scores mean">
        {MEASURES.map((measure) => (
          <View key={measure}>
            <Text variant="strong">{MEASURE_WORDS[measure].name}</Text>
            <Text variant="note">{MEASURE_WORDS[measure].meaning}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
