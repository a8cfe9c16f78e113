import { SECOND, type Session } from '@apricate/rules';
import { Toast, useToast } from 'heroui-native/toast';
import X from 'lucide-react-native/icons/x';
import { PillButton } from '@/components/PillButton';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';

const UNDO_WITHIN = 10 * SECOND;

/** Deletes a session at once, offers to bring it back, and says whether it was deleted. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const [{ log }, attempt, { toast }] = [useStores(), useAttempt(), useToast()];
  return (session) =>
    attempt(() => {
      log.remove(session);
      toast.show({
        duration: UNDO_WITHIN,
        component: (props) => (
          <Toast {...props} className="flex-row items-center gap-1 py-2 pr-1">
            <Toast.Title className="flex-1">Session deleted</Toast.Title>
            <PillButton
              label="Undo"
              onPress={async () => (await attempt(() => log.save(session))) && props.hide(props.id)}
            />
            <PillButton
              label="Dismiss"
              icon={X}
              iconOnly
              variant="ghost"
              onPress={() => props.hide(props.id)}
            />
          </Toast>
        ),
      });
    }, 'Not deleted');
}
