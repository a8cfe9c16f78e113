import {
  HEAD_INSIDE_PCT,
  type LiveSession,
  MINUTE,
  resumeBlock,
  sessionCurve,
  skyBlock,
  summarise,
  uvAt,
} from '@apricate/rules';
import SprayCan from 'lucide-react-native/icons/spray-can';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { BLOCK_TEXTS } from '@/lib/offer';
import { useReapplyDue } from '@/lib/useReapplyDue';
import { useNow } from '@/stores/hooks';

/** The most pressing thing to know about the session, if there is one. */
export function TimerNotice({ session }: { session: LiveSession }): ReactNode {
  const now = useNow();
  const reapplyDueAt = useReapplyDue();
  const { type, limitMs, safeMin } = session;
  if (type === 'sunbed') return null;
  if (session.pausedAt !== null) {
    const block = resumeBlock(session, now);
    if (block) return <Notice icon={TriangleAlert} tone="danger" {...BLOCK_TEXTS[block]} />;
    return (
      <Notice
        icon={Umbrella}
        tone="accent"
        title="Paused: you are in the shade"
        text="No sun is counted until you resume. After three hours this ends by itself."
      />
    );
  }
  if (summarise(session, now).riskPct >= HEAD_INSIDE_PCT) {
    return (
      <Notice
        icon={TriangleAlert}
        tone="danger"
        title="Head inside"
        text="More sun today is likely to burn. Find shade or cover up."
      />
    );
  }
  if (type === 'sun' && skyBlock(uvAt(sessionCurve(session), now)) === 'too-strong') {
    return <Notice icon={TriangleAlert} tone="danger" {...BLOCK_TEXTS['too-strong']} />;
  }
  if (session.spf > 0 && reapplyDueAt !== null && reapplyDueAt <= now) {
    return (
      <Notice
        icon={SprayCan}
        tone="warning"
        title="Time to reapply"
        text="Until you do, your real burn risk may be higher than shown."
      />
    );
  }
  if (limitMs === null || safeMin === null || limitMs > (safeMin - 1) * MINUTE) return null;
  const title = `Shortened to ${Math.round(limitMs / MINUTE)} min`;
  return (
    <Notice
      icon={TrendingUp}
      tone="accent"
      title={title}
      text={`The ${safeMin} min that you started with is no longer safe.`}
    />
  );
}
