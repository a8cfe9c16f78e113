import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createRuntime } from '@/effects/runtime';
import type { Ports } from '@/ports';
import { refreshInBackground } from '@/services/background.service';

/** Starts the app on a phone. The system may start it for background work alone, and then no screen mounts. */
export function launch(ports: Ports): void {
  const runtime = createRuntime(ports);
  refreshInBackground(runtime.refresh);
  ports.widget.onWake?.(runtime.refresh);
  registerRootComponent(() => <App runtime={runtime} />);
}
