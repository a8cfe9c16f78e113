import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { PillButton } from './PillButton';
import { Text } from './Text';

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-4xl bg-overlay" />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-field-border" />;
}

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

interface Props extends SheetControl {
  title: string;
  note?: string;
  children: ReactNode;
}

/** A short form over the screen. Keep the form's state outside it, so that a stray swipe loses nothing. */
export function Sheet({ open, onClose, title, note, children }: Props): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  const shown = useRef(false);
  const { top, bottom } = useSafeAreaInsets();
  useAndroidBack(open ? onClose : null);
  useEffect(() => {
    if (open) sheet.current?.present();
    else if (shown.current) sheet.current?.dismiss();
    shown.current = open;
  }, [open]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={() => {
        shown.current = false;
        onClose();
      }}
      topInset={top + 16}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-4"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="gap-1">
            <View className="flex-row items-center gap-3">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              <PillButton label="Close" icon={X} iconOnly variant="tertiary" onPress={onClose} />
            </View>
            {note !== undefined && <Text className="text-muted">{note}</Text>}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
