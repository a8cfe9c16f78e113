import { clockLabel, type Obstacle, type PlanDay, type PlanState, type Span } from '@apricate/rules';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Leaf from 'lucide-react-native/icons/leaf';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/components/Icon';
import { NO_WINDOW_TEXTS } from '@/lib/offer';
import { useHour12, useNow } from '@/stores/hooks';

interface DayLook {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  note: string;
}

const LOOKS: Record<PlanState, DayLook> = {
  open: { icon: Sun, tone: 'accent', title: 'Planned', note: '' },
  live: { icon: Timer, tone: 'accent', title: 'Under way', note: 'Save the session to tick the day' },
  done: { icon: Check, tone: 'success', title: 'Done', note: 'In your log' },
  skipped: { icon: SkipForward, tone: 'plain', title: 'Skipped', note: 'No need to make it up' },
  rest: { icon: Leaf, tone: 'plain', title: 'Rest day', note: 'Time for your skin to recover' },
  off: { icon: Minus, tone: 'plain', title: 'Day off', note: 'Not one of your days' },
  enough: { icon: Leaf, tone: 'plain', title: 'No session', note: "You've had enough sun today" },
  past: { icon: Moon, tone: 'plain', title: 'No session', note: NO_WINDOW_TEXTS.past },
  'too-weak': { icon: Cloud, tone: 'plain', title: 'No session', note: NO_WINDOW_TEXTS['too-weak'] },
  'too-strong': {
    icon: TriangleAlert,
    tone: 'danger',
    title: 'No session',
    note: NO_WINDOW_TEXTS['too-strong'],
  },
};

export const MOVED_TEXTS: Record<Obstacle, string> = {
  'too-strong': 'Moved: UV is above 6 at your time',
  'too-weak': 'Moved: too little sun at your time',
  past: 'Moved: your usual time has passed',
};

/** "09:00–09:20" on the place's clock. */
export function spanLabel({ from, to }: Span, hour12: boolean, offset: number): string {
  return `${clockLabel(from, hour12, offset)}–${clockLabel(to, hour12, offset)}`;
}

/** A day in an icon and two short lines. */
export function useDayLook({ state, minutes, session, offset, estimate }: PlanDay): DayLook {
  const [now, hour12] = [useNow(), useHour12()];
  if (!session) return minutes > 0 ? { ...LOOKS[state], note: `${minutes} min logged` } : LOOKS[state];
  const when =
    session.from <= now
      ? `Now–${clockLabel(session.to, hour12, offset)}`
      : spanLabel(session, hour12, offset);
  return { ...LOOKS.open, title: `${minutes} min`, note: estimate ? `${when} · estimate` : when };
}
