import { clockLabel, type LiveSession, plannedEnd } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { SESSION_NAMES } from '@/lib/format';
import { useHour12, useLiveSession } from '@/stores/hooks';

function describe(session: LiveSession, hour12: boolean): [state: string, next: string] {
  if (session.end) {
    const missed = session.end.by === 'countdown' && !session.reviewed;
    return ['ended', missed ? 'Time to go inside' : 'Review it and save it to your log'];
  }
  if (session.pausedAt !== null) return ['paused', 'You are in the shade'];
  if (session.limitMs === null) return ['is counting', `Since ${clockLabel(session.startAt, hour12)}`];
  return ['running', `Ends at ${clockLabel(plannedEnd(session), hour12)}`];
}

/** Leads back to the session under way. */
export function LiveSessionCard(): ReactNode {
  const { navigate } = useNavigation();
  const [session, hour12] = [useLiveSession(), useHour12()];
  if (!session) return null;
  const [state, next] = describe(session, hour12);
  return (
    <Tappable
      onPress={() => navigate('Timer')}
      className="flex-row items-center gap-3 rounded-3xl bg-accent p-4"
    >
      <Icon of={Timer} color="accent-foreground" size={28} />
      <View className="flex-1">
        <Text variant="strong" className="text-lg text-accent-foreground">
          {SESSION_NAMES[session.type]} {state}
        </Text>
        <Text variant="note" className="text-accent-foreground">
          {next}
        </Text>
      </View>
      <Icon of={ChevronRight} color="accent-foreground" />
    </Tappable>
  );
}
