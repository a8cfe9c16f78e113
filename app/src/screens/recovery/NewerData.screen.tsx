import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { StateCard } from '@/components/StateCard';
import { TabLayout } from '@/layouts/Tab.layout';

export function NewerDataScreen(): ReactNode {
  return (
    <TabLayout title="Apricate">
      <StateCard
        icon={CircleArrowUp}
        title="Update Apricate to go on"
        text="Your data was saved by a newer version of the app. It is untouched, and will open once you update."
      />
    </TabLayout>
  );
}
