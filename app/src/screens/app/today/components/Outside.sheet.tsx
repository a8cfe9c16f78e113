import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AlertsNotice } from '@/components/AlertsNotice';
import { PillButton } from '@/components/PillButton';
import { Sheet, type SheetControl } from '@/components/Sheet';
import { SpfPicker } from '@/components/SpfPicker';
import { SunscreenDueNotice } from '@/components/SunscreenDueNotice';
import { Text } from '@/components/Text';
import { useStart } from '@/lib/useStart';
import { useProfile } from '@/stores/hooks';

function OutsideForm({ onStarted }: { onStarted: () => void }): ReactNode {
  const [spf, setSpf] = useState(useProfile().defaultSpf);
  const start = useStart(onStarted);
  return (
    <>
      <Text variant="strong">Sunscreen you are wearing</Text>
      <SpfPicker value={spf} onChange={setSpf} />
      {spf > 0 && <SunscreenDueNotice />}
      <AlertsNotice />
      <PillButton
        label="Start counting"
        large
        onPress={() => start({ type: 'outside', spf, turns: false })}
      />
    </>
  );
}

export function OutsideSheet(sheet: SheetControl): ReactNode {
  const { navigate } = useNavigation();
  const note =
    'For a run, the pool or a day out. Apricate counts your sun until sunset, reminds you about sunscreen and water, and warns you before a burn.';

  function onStarted(): void {
    sheet.onClose();
    navigate('Timer');
  }

  return (
    <Sheet title="Time outside" note={note} {...sheet}>
      <OutsideForm onStarted={onStarted} />
    </Sheet>
  );
}
