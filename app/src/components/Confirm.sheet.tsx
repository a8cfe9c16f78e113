import type { ReactNode } from 'react';
import type { Action } from './Notice';
import { PillButton } from './PillButton';
import { Sheet, type SheetControl } from './Sheet';

interface Props extends SheetControl {
  title: string;
  note: string;
  action: Action;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ action, ...sheet }: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <PillButton
        {...action}
        variant="danger"
        large
        onPress={() => {
          sheet.onClose();
          return action.onPress();
        }}
      />
      <PillButton label="Cancel" variant="tertiary" onPress={sheet.onClose} />
    </Sheet>
  );
}
