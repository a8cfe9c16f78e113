import './panel.css';
import type { ReactNode } from 'react';
import { AlertsSection } from './AlertsSection';
import { ClockSection } from './ClockSection';
import { PhoneSection } from './PhoneSection';
import { WeatherSection } from './WeatherSection';

export function Panel(): ReactNode {
  return (
    <aside className="panel" aria-label="Dev panel">
      <ClockSection />
      <WeatherSection />
      <AlertsSection />
      <PhoneSection />
    </aside>
  );
}
