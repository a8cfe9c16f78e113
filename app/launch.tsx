import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createRuntime } from '@/effects/runtime';
import type { Ports } from '@/ports';

/** Starts the app on a phone. The system may start it for background work alone, and then no screen mounts. */
export function launch(ports: Ports): void {
  const runtime = createRuntime(ports);
  registerRootComponent(() => <App runtime={runtime} />);
}
