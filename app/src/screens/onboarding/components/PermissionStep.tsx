import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactNode, useTransition } from 'react';
import { PillButton } from '@/components/PillButton';
import { Points } from '@/components/Points';
import { SkyBanner } from './SkyBanner';
import { StepLayout, type StepPosition } from './Step.layout';

const ASKS = {
  location: {
    banner: { title: 'The UV where you are', cloudPct: 30, sunHeight: 0.8 },
    allow: 'Allow location',
    skip: 'Choose a place later',
    points: [
      {
        icon: MapPin,
        title: 'Only while the app is open',
        text: 'Apricate never follows you in the background.',
      },
      {
        icon: Lock,
        title: 'Rounded to about a kilometre',
        text: 'Our server uses it to fetch the forecast, and does not log it.',
      },
    ],
  },
  alerts: {
    banner: { title: 'Put your phone away', sunHeight: 0.1 },
    allow: 'Allow notifications',
    skip: 'Not now',
    points: [
      {
        icon: BellRing,
        title: 'Turn, reapply, go inside',
        text: 'Alerts arrive with the phone locked, and need no signal.',
      },
      {
        icon: Sunrise,
        title: 'The best time, and the worst',
        text: 'One alert when UV gets too strong and, if you want a tan, one when your window opens.',
      },
    ],
  },
};

interface Props extends StepPosition {
  ask: keyof typeof ASKS;
  request: () => Promise<unknown>;
  onDone: () => void;
}

/** Says why before the system asks. Any answer leads on. */
export function PermissionStep({ ask, request, onDone, ...position }: Props): ReactNode {
  const { banner, allow, skip, points } = ASKS[ask];
  const [asking, startAsking] = useTransition();
  const footer = (
    <>
      <PillButton
        label={allow}
        large
        busy={asking}
        onPress={() => startAsking(() => request().then(onDone, onDone))}
      />
      <PillButton label={skip} variant="ghost" onPress={onDone} />
    </>
  );
  return (
    <StepLayout footer={footer} {...position}>
      <SkyBanner {...banner} />
      <Points points={points} />
    </StepLayout>
  );
}
