import { type Measure, MEASURES, type ScoredScan } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { ChangeChip } from './ChangeChip';
import { MEASURE_WORDS } from './measures';
import { TrendChart } from './TrendChart';

/** A year of weekly scans. More dots would run together. */
const MOST_SCANS = 52;
const OPTIONS = MEASURES.map((value) => ({
  value,
  label: MEASURE_WORDS[value].short,
  spoken: MEASURE_WORDS[value].name,
}));

/** `scans` are newest first. */
export function TrendCard({ scans }: { scans: ScoredScan[] }): ReactNode {
  const { navigate } = useNavigation();
  const [measure, setMeasure] = useState<Measure>('tan');
  const shown = scans.slice(0, MOST_SCANS).reverse();
  const [first, last] = [shown[0], scans[0]];
  if (!first || !last) return null;
  if (first === last)
    return (
      <Card title="Trend" note="Scan again in a week or two, in the same spot, to see what has changed." />
    );
  return (
    <Card
      title={MEASURE_WORDS[measure].name}
      note={`Over your last ${shown.length} scans`}
      aside={<ChangeChip pair={[first, last]} measure={measure} />}
    >
      <Segmented label="Score to chart" options={OPTIONS} value={measure} onChange={setMeasure} />
      <TrendChart scans={shown} ends={[first, last]} measure={measure} />
      <Text variant="note">Scores inside the band show no clear change.</Text>
      <PillButton
        label="Compare two scans"
        icon={Columns}
        variant="tertiary"
        onPress={() => navigate('CompareScans')}
      />
    </Card>
  );
}
