import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Points } from './Points';
import { Row, RowGroup } from './Rows';

const POINTS = [
  {
    icon: Info,
    title: 'General information only',
    text: 'Apricate is not a medical device, and does not replace advice from a doctor.',
  },
  {
    icon: Eye,
    title: 'Every number is an estimate',
    text: 'No tan is free of risk. If your skin feels hot or tight, go inside, whatever the timer says.',
  },
];

export function LimitsRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon={ShieldAlert}
      title="When the numbers don't apply"
      onPress={() => navigation.navigate('Limits')}
    />
  );
}

export function Disclaimer(): ReactNode {
  return (
    <>
      <Points points={POINTS} />
      <RowGroup>
        <LimitsRow />
      </RowGroup>
    </>
  );
}
