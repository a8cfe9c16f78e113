import { alertKind, isDailyAlert } from '@apricate/rules';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Routes } from '@/lib/routes';
import { LaunchScreen } from '@/screens/launch/Launch.screen';
import { useStores } from '@/stores/hooks';
import { links } from './links';
import { RootStack } from './RootStack';

export function Navigation(): ReactNode {
  const { ports, profile, session } = useStores();
  const navigation = useNavigationContainerRef<Routes>();
  const onboarded = useStore(profile, (person) => person !== null);
  const [ready, setReady] = useState(false);
  const background = useThemeColor('background');

  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useEffect(() => {
    if (!ready || !onboarded) return;
    return ports.notifier.onTap((id) => {
      if (session.getState() && alertKind(id) && !isDailyAlert(id))
        navigation.navigate('Timer', undefined, { pop: true });
      else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [ready, onboarded, navigation, ports, session]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      linking={{ ...links, enabled: onboarded }}
      fallback={<LaunchScreen />}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
