import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { inbox, notifier, world } from '../browser/world';
import { stamp } from './ClockSection';
import { Section } from './controls';

function tap(id: string): void {
  notifier.tap(id);
  world.setState({ app: 'open' });
}

export function AlertsSection(): ReactNode {
  const { pending, arrived } = useStore(inbox);
  return (
    <Section title={`Alerts · ${arrived.length} arrived, ${pending.length} pending`}>
      <ul tabIndex={0}>
        {arrived.slice(-3).map(({ id, at, title, body }) => (
          <li key={`${id}@${at}`}>
            <button className="panel-arrived" onClick={() => tap(id)}>
              <time>{stamp(at)}</time> <b>{title}.</b> {body}
            </button>
          </li>
        ))}
        {pending.map(({ id, at, title, body }) => (
          <li key={id} title={body}>
            <time>{stamp(at)}</time> {title}
          </li>
        ))}
      </ul>
    </Section>
  );
}
