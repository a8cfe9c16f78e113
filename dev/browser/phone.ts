import { createStore } from 'zustand';
import { createRuntime, type Runtime } from '@/effects/runtime';
import { ports } from './ports';
import { world } from './world';

/** The app's process: there is none while the app is closed. */
export const phone = createStore<{ runtime: Runtime | null }>(() => ({ runtime: null }));

function followWorld(): void {
  const { runtime } = phone.getState();
  const { app, textScale } = world.getState();
  document.documentElement.style.setProperty('--text-scale', String(textScale));
  if (app === 'closed') {
    void runtime?.stop();
    phone.setState({ runtime: null });
  } else if (!runtime) phone.setState({ runtime: createRuntime(ports) });
  // A moved clock shows at once, without the wait for the next tick.
  else if (app === 'open') runtime.getState().stores?.clock.tick();
}

world.subscribe(followWorld);
followWorld();
