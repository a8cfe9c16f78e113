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
  const [{ navigate }, { day, time }] = [useNavigation(), useWhen(scan)];
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-4">
          <ScanPhoto id={scan.id} className="size-24 rounded-2xl" />
          <View className="flex-1">
            <Text variant="heading">{day}</Text>
            <Text variant="note">{time}</Text>
          </View>
        </View>
        <Text>{scan.comment}</Text>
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
