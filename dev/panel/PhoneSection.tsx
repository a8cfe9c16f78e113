import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Permission } from '@/ports';
import { inbox, world } from '../browser/world';
import { Check, Section, Select } from './controls';

const PERMISSIONS: Permission[] = ['undetermined', 'granted', 'denied'];

/** As on a phone: leave for the system settings, change something, and come back. */
function inSystemSettings(change: () => void): void {
  const { app } = world.getState();
  if (app === 'open') world.setState({ app: 'background' });
  change();
  world.setState({ app });
}

export function PhoneSection(): ReactNode {
  const { locationPermission, storageFull, textScale } = useStore(world);
  const { permission, failing } = useStore(inbox);
  return (
    <Section title="Phone">
      <button onClick={() => world.setState({ app: 'background' })}>Lock</button>
      <button onClick={() => world.setState({ app: 'closed' })}>Kill the app</button>
      <Check
        label="200 % text"
        value={textScale > 1}
        onChange={(large) => world.setState({ textScale: large ? 2 : 1 })}
      />
      <Select
        id="dev-permissions"
        label="Location"
        options={PERMISSIONS}
        value={locationPermission}
        onChange={(value) => inSystemSettings(() => world.setState({ locationPermission: value }))}
      />
      <Select
        label="Notifications"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => inSystemSettings(() => inbox.setState({ permission: value }))}
      />
      <Check
        label="Scheduling fails"
        value={failing}
        onChange={(value) => inbox.setState({ failing: value })}
      />
      <Check
        label="Storage full"
        value={storageFull}
        onChange={(value) => world.setState({ storageFull: value })}
      />
    </Section>
  );
}
