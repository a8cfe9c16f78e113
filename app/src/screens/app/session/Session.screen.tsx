import { type ReactNode, useEffect } from 'react';
import type { ScreenProps } from '@/lib/routes';
import { useLiveSession } from '@/stores/hooks';
import { SummaryScreen } from './Summary.screen';
import { TimerScreen } from './Timer.screen';
import { TimeUpScreen } from './TimeUp.screen';

/** The live session picks its own screen, so a restart, a link or a tapped alert always finds the right one. */
export function SessionScreen({ navigation }: ScreenProps<'Timer'>): ReactNode {
  const session = useLiveSession();
  useEffect(() => {
    if (!session) navigation.popTo('Tabs');
  }, [session, navigation]);

  if (!session) return null;
  if (!session.end) return <TimerScreen session={session} />;
  // Opening the summary calls off the 80 % alert, so it takes a tap: the phone may be lying on a towel.
  if (session.end.by === 'countdown' && !session.reviewed)
    return <TimeUpScreen session={session} endAt={session.end.at} />;
  return <SummaryScreen session={session} end={session.end} />;
}
