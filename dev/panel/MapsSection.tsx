import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { mapsApp } from '../browser/map';
import { Section } from './controls';

export function MapsSection(): ReactNode {
  const { link } = useStore(mapsApp);
  return (
    link && (
      <Section title="Maps app">
        <output style={{ overflowWrap: 'anywhere' }}>A phone would open {link}</output>
        <button onClick={() => mapsApp.setState({ link: null })}>Close</button>
      </Section>
    )
  );
}
