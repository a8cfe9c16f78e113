import Blinds from 'lucide-react-native/icons/blinds';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/Notice';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Points } from '@/components/Points';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import type { PhotoSource } from '@/ports';
import { useStores } from '@/stores/hooks';
import { FaceBanner } from './components/FaceBanner';

const POINTS = [
  {
    icon: MapPin,
    title: 'Same spot each time',
    text: 'A different room or lamp can look like a change in your skin.',
  },
  {
    icon: Blinds,
    title: 'Soft daylight',
    text: 'Face a window, out of direct sun, with lamps and flash off.',
  },
  {
    icon: ScanFace,
    title: 'No filter, no make-up',
    text: 'Take off glasses, move hair aside and look straight at the camera.',
  },
];

/** `onTaken` gets the id of the new scan. */
export function GuideScreen({ onTaken }: { onTaken: (id: string) => void }): ReactNode {
  const [{ ports, scans }, attempt] = [useStores(), useAttempt()];
  const [picking, setPicking] = useState<PhotoSource | null>(null);
  const [denied, setDenied] = useState(false);

  async function take(source: PhotoSource): Promise<void> {
    setPicking(source);
    const outcome = await scans.take(source).finally(() => setPicking(null));
    setDenied(outcome === 'denied');
    if (typeof outcome === 'object') onTaken(outcome.id);
  }

  const from = (source: PhotoSource): { busy: boolean; disabled: boolean; onPress: () => unknown } => ({
    busy: picking === source,
    disabled: picking !== null,
    onPress: () => attempt(() => take(source), 'The photo could not be used'),
  });
  const footer = (
    <ButtonRow>
      <PillButton
        label="Gallery"
        icon={Images}
        variant="tertiary"
        large
        className="grow"
        {...from('gallery')}
      />
      <PillButton label="Camera" icon={Camera} large className="grow-3" {...from('camera')} />
    </ButtonRow>
  );

  return (
    // The key scrolls back to the top, where the notice is.
    <DetailLayout key={String(denied)} title="New scan" footer={footer}>
      {denied ? (
        <Notice
          icon={CameraOff}
          tone="warning"
          title="The camera is not allowed"
          text="Allow it for Apricate in your phone's settings, or pick a photo from your gallery."
          action={{ label: 'Open settings', onPress: ports.device.openSettings }}
        />
      ) : (
        <FaceBanner title="Take a clear selfie" text="Take it the same way every time." />
      )}
      <Points points={POINTS} />
    </DetailLayout>
  );
}
