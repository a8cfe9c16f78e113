import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmSheet } from './Confirm.sheet';

/** For a screen that is a form: asks before a draft is left behind, and goes back once it is saved. */
export function LeaveGuard({ dirty, saved }: { dirty: boolean; saved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <ConfirmSheet
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      title="Leave without saving?"
      note="Your changes will be lost."
      action={{ label: 'Discard changes', onPress: () => leaving && navigation.dispatch(leaving) }}
    />
  );
}
