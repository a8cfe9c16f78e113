import { lazy, type ReactNode, Suspense } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { App } from '@/App';
import { phone } from './phone';
import { world } from './world';

const Panel = lazy(async () => ({ default: (await import('../panel/Panel')).Panel }));

/** Matches the media query in desk.css. */
const WIDE = 800;

/** The app in a phone frame with the dev panel beside it. A narrow window gets the app alone. */
export function Desk(): ReactNode {
  const { runtime } = useStore(phone);
  const app = useStore(world, (state) => state.app);
  const wide = useWindowDimensions().width >= WIDE;
  return (
    <div className="desk">
      <main className="desk-phone">
        {runtime && <App runtime={runtime} />}
        {app !== 'open' && (
          <button className="desk-lock" onClick={() => world.setState({ app: 'open' })}>
            {app === 'closed' ? 'Apricate is closed' : 'The phone is locked'}. Click to open.
          </button>
        )}
      </main>
      <Suspense>{wide && <Panel />}</Suspense>
    </div>
  );
}
