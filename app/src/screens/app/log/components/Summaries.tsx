import { shadeTrend } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useVitaminD } from '@/components/vitamin-d/useVitaminD';
import { WeekChart } from '@/components/vitamin-d/WeekChart';
import { countLabel } from '@/lib/format';
import { SHADE_NAMES } from '@/lib/skin';
import { useDate, useProfile } from '@/stores/hooks';
import { useRecentSessions } from '../hooks/useRecentSessions';
import { ShadeChart } from './ShadeChart';

interface Props {
  title: string;
  figure: string;
  note: string;
  children: ReactNode;
}

/** A figure on the left and its chart on the right. It opens the full charts. */
function Summary({ title, figure, note, children }: Props): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Tappable accessibilityHint="Shows your progress" onPress={() => navigate('Progress')}>
      <Card className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-0.5">
            <Text variant="label">{title}</Text>
            <Icon of={ChevronRight} color="muted" size={14} />
          </View>
          <Text variant="figure">{figure}</Text>
          <Text variant="axis" className="text-[14px] font-normal leading-5">
            {note}
          </Text>
        </View>
        <View className="w-1/2">{children}</View>
      </Card>
    </Tappable>
  );
}

export function ShadeSummary(): ReactNode {
  const { goalShade } = useProfile();
  const trend = shadeTrend(useRecentSessions(30), useDate());
  const latest = trend.points.at(-1);
  return (
    <Summary
      title="Shade"
      figure={latest ? SHADE_NAMES[latest.shade] : 'Not rated'}
      note={latest ? `Goal: ${SHADE_NAMES[goalShade]}` : 'in the last 30 days'}
    >
      <ShadeChart trend={trend} small />
    </Summary>
  );
}

export function VitaminDSummary(): ReactNode {
  const { today, week } = useVitaminD();
  return (
    <Summary title="Vitamin D" figure={`${countLabel(today.totalIu)} IU`} note="Today (estimate)">
      <WeekChart week={week} small />
    </Summary>
  );
}
