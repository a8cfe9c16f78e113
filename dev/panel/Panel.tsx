import './panel.css';
import type { ReactNode } from 'react';
import { AlertsSection } from './AlertsSection';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { HistorySection } from './HistorySection';
import { MapsSection } from './MapsSection';
import { PhoneSection } from './PhoneSection';
import { StoreSection } from './StoreSection';
import { WeatherSection } from './WeatherSection';
import { WidgetSection } from './WidgetSection';

export function Panel(): ReactNode {
  return (
    <aside className="panel" aria-label="Dev panel">
      <MapsSection />
      <ClockSection />
      <WeatherSection />
      <AlertsSection />
      <PhoneSection />
      <StoreSection />
      <HistorySection />
      <CameraSection />
      <WidgetSection />
    </aside>
  );
}
