import { type ReactNode, useState } from 'react';
import { Disclaimer } from '@/components/Disclaimer';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { TabLayout } from '@/layouts/Tab.layout';
import { SkyBanner } from './SkyBanner';

export function WelcomeStep({ onAccept }: { onAccept: () => void }): ReactNode {
  const [declined, setDeclined] = useState(false);
  const footer = (
    <>
      {declined && (
        <Text role="alert" variant="note" className="text-center text-foreground">
          Apricate can only be used once you accept this.
        </Text>
      )}
      <ButtonRow>
        <PillButton
          label="Decline"
          variant="tertiary"
          large
          className="grow"
          onPress={() => setDeclined(true)}
        />
        <PillButton label="I accept" large className="grow-3" onPress={onAccept} />
      </ButtonRow>
    </>
  );
  return (
    <TabLayout title="Apricate" footer={footer}>
      <SkyBanner title="Enjoy the sun. Know when to stop." />
      <Disclaimer />
    </TabLayout>
  );
}
