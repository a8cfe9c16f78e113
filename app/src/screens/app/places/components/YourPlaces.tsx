import type { Place } from '@apricate/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PillButton } from '@/components/PillButton';
import { Row, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { usePlace, useStores } from '@/stores/hooks';

const STATUS_TEXTS = {
  idle: 'Follows you while the app is open',
  locating: 'Finding where you are…',
  failed: "Couldn't find where you are. Tap to try again.",
};

function MyLocation({ onLocated }: { onLocated: () => void }): ReactNode {
  const { places, ports } = useStores();
  const { permission, status } = useStore(places.locating);
  const denied = permission === 'denied';
  return (
    <RowGroup>
      <Row
        icon={usePlace()?.isCurrent ? CircleCheck : Navigation}
        title="My location"
        note={denied ? 'Location is off. Tap to open settings.' : STATUS_TEXTS[status]}
        onPress={denied ? ports.device.openSettings : async () => (await places.followPhone()) && onLocated()}
      />
    </RowGroup>
  );
}

export function YourPlaces({
  onPick,
  onLocated,
}: {
  onPick: (place: Place) => unknown;
  onLocated?: () => void;
}): ReactNode {
  const { places } = useStores();
  const { saved } = useStore(places);
  const selected = usePlace();
  return (
    <>
      {onLocated && <MyLocation onLocated={onLocated} />}
      {saved.length === 0 ? (
        <Text variant="note" className="px-4 text-center">
          Places that you pick are saved here, with their forecast for when you are offline.
        </Text>
      ) : (
        <RowGroup title="Saved places">
          {saved.map((place) => (
            <Row
              key={place.id}
              icon={place.id === selected?.id ? CircleCheck : MapPin}
              title={place.name}
              note={place.area}
              onPress={() => onPick(place)}
              control={
                <PillButton
                  label={`Remove ${place.name}`}
                  icon={X}
                  iconOnly
                  variant="ghost"
                  onPress={() => places.remove(place)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
