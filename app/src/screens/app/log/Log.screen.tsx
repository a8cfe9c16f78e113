import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveSessionCard } from '@/components/LiveSessionCard';
import { PillButton } from '@/components/PillButton';
import { StateCard } from '@/components/StateCard';
import { TabLayout } from '@/layouts/Tab.layout';
import { DayGroup } from './components/DayGroup';
import { ShadeSummary, VitaminDSummary } from './components/Summaries';
import { type LogDay, useLogDays } from './hooks/useLogDays';

const renderDay: ListRenderItem<LogDay> = ({ item }) => <DayGroup {...item} />;

function Overview(): ReactNode {
  return (
    <View className="gap-4 pb-4">
      <LiveSessionCard />
      <ShadeSummary />
      <VitaminDSummary />
    </View>
  );
}

function NoSessions(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <View className="pb-4">
      <StateCard
        icon={NotebookPen}
        title="No sessions yet"
        text="Sessions that you save appear here. Forgot the timer? Add the time afterwards."
        action={{ label: 'Add your first session', onPress: () => navigate('PastSession') }}
      >
        <PillButton label="Restore from a backup" variant="tertiary" onPress={() => navigate('Restore')} />
      </StateCard>
    </View>
  );
}

export function LogScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { days, showMore } = useLogDays();
  const add = (
    <PillButton label="Add a past session" icon={Plus} iconOnly onPress={() => navigate('PastSession')} />
  );
  return (
    <TabLayout title="Log" aside={add} scroll={false}>
      <FlashList
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={renderDay}
        ListHeaderComponent={Overview}
        ListEmptyComponent={NoSessions}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 16 }}
        showsVerticalScrollIndicator={false}
      />
    </TabLayout>
  );
}
