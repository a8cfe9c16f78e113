import { widgetFaceAt } from '@apricate/rules';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { AndroidWidget } from '@/widgets/AndroidWidget';
import { widgetLook } from '@/widgets/look';
import { homeScreen } from '../browser/widget';
import { now, world } from '../browser/world';
import { stamp } from './ClockSection';
import { Section } from './controls';
import { WidgetPreview } from './WidgetPreview';

const SIZES = { Small: { width: 158, height: 158 }, Medium: { width: 338, height: 158 } };

export function WidgetSection(): ReactNode {
  const { timeline } = useStore(homeScreen);
  const [step, setStep] = useState(0);
  // Follows the panel's clock, also while the app is closed.
  useStore(world);
  const times = [now(), ...timeline.map(({ at }) => at).filter((at) => at > now())];
  const at = times[step] ?? now();
  const look = widgetLook(widgetFaceAt(timeline, at));
  return (
    <Section title={`Widgets · ${timeline.length} entries`}>
      {Object.entries(SIZES).map(([name, size]) => (
        <div key={name} role="img" aria-label={`${name} widget. ${look.spoken}`} style={size}>
          <WidgetPreview>
            <AndroidWidget {...look} {...size} />
          </WidgetPreview>
        </div>
      ))}
      <label>
        Timeline
        <input
          type="range"
          max={times.length - 1}
          value={step}
          onChange={(event) => setStep(event.target.valueAsNumber)}
        />
      </label>
      <time>{stamp(at)}</time>
    </Section>
  );
}
