import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Points } from '@/components/Points';
import { DetailLayout } from '@/layouts/Detail.layout';

const TO_US = [
  {
    icon: MapPin,
    title: 'A rounded position',
    text: 'To about a kilometre, for the forecast and nearby spots.',
  },
  { icon: Search, title: 'Place names that you type', text: 'To find the place.' },
  {
    icon: Hash,
    title: 'A random install id',
    text: 'Only to count requests for a short while. Deleting all data replaces it.',
  },
  {
    icon: Camera,
    title: 'A selfie, if you agree to a scan',
    text: 'Without its location or camera details. It is measured and not kept.',
  },
];

const TO_OTHERS = [
  { icon: MapIcon, title: 'The map provider', text: 'It sees which area you look at in Nearby spots.' },
];

export function PrivacyScreen(): ReactNode {
  return (
    <DetailLayout title="What leaves this phone">
      <Notice
        icon={Smartphone}
        tone="success"
        title="Your history stays with you"
        text="There is no account. We never receive your skin type, sessions, notes or plan."
      />
      <Points title="Sent to our server, never logged" points={TO_US} />
      <Points title="Seen by others" points={TO_OTHERS} />
    </DetailLayout>
  );
}
