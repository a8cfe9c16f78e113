import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Routes } from '@/lib/routes';
import { CreditsScreen } from '@/screens/app/about/Credits.screen';
import { DisclaimerScreen } from '@/screens/app/about/Disclaimer.screen';
import { LimitsScreen } from '@/screens/app/about/Limits.screen';
import { PrivacyScreen } from '@/screens/app/about/Privacy.screen';
import { RestoreScreen } from '@/screens/app/backup/Restore.screen';
import { LoggedSessionScreen } from '@/screens/app/log/LoggedSession.screen';
import { PastSessionScreen } from '@/screens/app/log/PastSession.screen';
import { ProgressScreen } from '@/screens/app/log/Progress.screen';
import { PlacesScreen } from '@/screens/app/places/Places.screen';
import { PlanScreen } from '@/screens/app/plan/Plan.screen';
import { SubscriptionScreen } from '@/screens/app/premium/Subscription.screen';
import { CompareScansScreen } from '@/screens/app/scan/Compare.screen';
import { NewScanScreen } from '@/screens/app/scan/NewScan.screen';
import { ScanResultScreen } from '@/screens/app/scan/Result.screen';
import { ScanScreen } from '@/screens/app/scan/Scan.screen';
import { SetupScreen } from '@/screens/app/session/Setup.screen';
import { SessionScreen } from '@/screens/app/session/Session.screen';
import { ProfileScreen } from '@/screens/app/settings/Profile.screen';
import { SpotScreen } from '@/screens/app/spots/Spot.screen';
import { SpotsScreen } from '@/screens/app/spots/Spots.screen';
import { WeekScreen } from '@/screens/app/week/Week.screen';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { useStores } from '@/stores/hooks';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<Routes>();

/** Until onboarding is finished no other screen exists, so no link can reach one. Each loads on first use. */
export function RootStack(): ReactNode {
  const onboarded = useStore(useStores().profile, (profile) => profile !== null);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
          <Stack.Screen name="Week" getComponent={() => WeekScreen} />
          <Stack.Screen name="SessionSetup" getComponent={() => SetupScreen} />
          <Stack.Screen name="Timer" getComponent={() => SessionScreen} />
          <Stack.Screen name="LoggedSession" getComponent={() => LoggedSessionScreen} />
          <Stack.Screen name="PastSession" getComponent={() => PastSessionScreen} />
          <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
          <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
          <Stack.Screen name="Spots" getComponent={() => SpotsScreen} />
          <Stack.Screen name="Spot" getComponent={() => SpotScreen} />
          <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
          <Stack.Screen name="NewScan" getComponent={() => NewScanScreen} />
          <Stack.Screen name="ScanResult" getComponent={() => ScanResultScreen} />
          <Stack.Screen name="CompareScans" getComponent={() => CompareScansScreen} />
          <Stack.Screen name="Premium" getComponent={() => SubscriptionScreen} />
          <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
          <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
          <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen name="Limits" navigationKey={String(onboarded)} getComponent={() => LimitsScreen} />
    </Stack.Navigator>
  );
}
