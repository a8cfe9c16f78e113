import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { LimitsRow } from '@/components/Disclaimer';
import { Row, RowGroup } from '@/components/Rows';
import { TabLayout } from '@/layouts/Tab.layout';
import { SubscriptionRow } from '../premium/components/SubscriptionRow';
import { BackupRows } from '../backup/BackupRows';
import { ConsentRow } from '../scan/components/ConsentRow';
import { AlertSettings } from './components/AlertSettings';
import { DeleteAll } from './components/DeleteAll';
import { Preferences } from './components/Preferences';
import { ProfileCard } from './components/ProfileCard';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <TabLayout title="Settings">
      <ProfileCard />
      <SubscriptionRow />
      <Preferences />
      <AlertSettings />
      <ConsentRow />
      <BackupRows />
      <RowGroup title="About">
        <LimitsRow />
        <Row icon={Info} title="Disclaimer" onPress={() => navigate('Disclaimer')} />
        <Row icon={Lock} title="What leaves this phone" onPress={() => navigate('Privacy')} />
        <Row icon={BookOpen} title="Data credits" onPress={() => navigate('Credits')} />
      </RowGroup>
      <DeleteAll />
    </TabLayout>
  );
}
