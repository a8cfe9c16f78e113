import { type ScanFailure, scanRefusalSchema } from '@apricate/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { FAULT_TEXTS } from '@/lib/format';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { usePremium } from '../../premium/PremiumGate';
import { useConsented } from '../hooks/useScans';
import { PhotoCard } from './PhotoCard';

const HINTS: Record<ScanFailure, string> = {
  ...FAULT_TEXTS,
  'no-face': 'We could not find a whole face. Fit yours in the frame, from forehead to chin.',
  several: 'There is more than one face. Take a photo of just you.',
  dark: 'The light is too dim or too harsh. Face a window, out of direct sun.',
  blurred: 'The photo is blurred. Wipe the lens and hold the phone still.',
  small: 'Your face is too small in the photo. Hold the phone closer.',
  turned: 'Your head is turned. Look straight at the camera.',
  'eyes-hidden': 'We use the whites of your eyes to judge the light. Keep them open, and take off glasses.',
  unreadable: 'The photo could not be read. Use a colour photo with no filter.',
  busy: 'Our server is busy, or you have made many scans this hour. Try again later.',
  interrupted: 'The app was closed before the result came back. Try again.',
};

interface Props {
  id: string;
  failure: ScanFailure;
}

export function Failure({ id, failure }: Props): ReactNode {
  return (
    <PhotoCard id={id} title="Couldn't analyse this photo, use a clear, well-lit face" text={HINTS[failure]}>
      <IconBadge of={TriangleAlert} tone="danger" large />
    </PhotoCard>
  );
}

/** A refused photo would be refused again, so its retry is a new one. That way also leads past Premium and consent. */
export function RetryButton({ id, failure }: Props): ReactNode {
  const [{ scans }, { dispatch }, attempt] = [useStores(), useNavigation(), useAttempt()];
  const [premium, consented] = [usePremium(), useConsented()];
  const refused = scanRefusalSchema.safeParse(failure).success;
  return premium && consented && !refused ? (
    <PillButton label="Retry" icon={RotateCw} large onPress={() => attempt(() => scans.retry(id))} />
  ) : (
    <PillButton
      label="Try another photo"
      icon={premium ? Camera : Lock}
      large
      onPress={() => dispatch(StackActions.replace('NewScan'))}
    />
  );
}
