import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { camera } from '../browser/photos';
import { Check, Section } from './controls';

export function CameraSection(): ReactNode {
  const { refused } = useStore(camera);
  return (
    <Section title="Camera">
      <Check
        label="Permission refused"
        value={refused}
        onChange={(value) => camera.setState({ refused: value })}
      />
    </Section>
  );
}
