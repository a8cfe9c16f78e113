import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Points } from '@/components/Points';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { FaceBanner } from './components/FaceBanner';

const POINTS = [
  {
    icon: CloudUpload,
    title: 'What is sent',
    text: "The photo you pick goes to our own server with the app's random id, without its location or camera details.",
  },
  {
    icon: Smartphone,
    title: 'What is kept',
    text: 'Our server measures the photo and keeps no copy. Photo and scores stay on this phone until you delete them.',
  },
  {
    icon: ShieldCheck,
    title: 'Your choice',
    text: 'You can withdraw your consent at any time in Settings.',
  },
];

export function ConsentScreen(): ReactNode {
  const [{ clock, scans }, { goBack }, attempt] = [useStores(), useNavigation(), useAttempt()];
  const agree = (): unknown => attempt(() => scans.consent.save(clock.read()));
  const footer = (
    <ButtonRow>
      <PillButton label="Not now" variant="tertiary" large className="grow" onPress={goBack} />
      <PillButton label="I agree" large className="grow-3" onPress={agree} />
    </ButtonRow>
  );
  return (
    <DetailLayout title="Skin scan" footer={footer}>
      <FaceBanner
        title="See how your skin changes"
        text="One selfie estimates tan level, evenness, sun damage and skin age. It is not a medical check."
      />
      <Points points={POINTS} />
    </DetailLayout>
  );
}
