import { Surface } from 'heroui-native/surface';
import { type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GAP = 16;

export interface PageProps {
  children: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False for a child that scrolls by itself, which then gets the whole area. */
  scroll?: boolean;
}

interface Props extends PageProps {
  header: ReactNode;
  /** Whether the tab bar covers the home bar's inset. */
  overTabs?: boolean;
}

/** A rounded header over a column of cards. */
export function PageLayout({
  header,
  footer,
  children,
  onRefresh,
  scroll = true,
  overTabs,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <View className="flex-1 bg-background">
      <Surface className="z-10 rounded-t-none p-0">
        <View className="min-h-17 flex-row items-center gap-3 px-4 py-2" style={{ marginTop: top }}>
          {header}
        </View>
      </Surface>
      {scroll ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: GAP,
            padding: GAP,
            paddingBottom: GAP + (footer || overTabs ? 0 : bottom),
          }}
          bottomOffset={footerHeight + 3 * GAP}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
          refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 bg-background px-4 pt-3"
            style={{ paddingBottom: bottom + 12 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
