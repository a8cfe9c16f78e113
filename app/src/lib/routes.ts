import type { Spot } from '@apricate/rules';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Today' | 'Log' | 'VitaminD' | 'Settings', undefined>;

export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `keep`, a place that is picked is saved and Today stays where it is. */
  Places: { keep?: boolean } | undefined;
  Week: { placeId?: string } | undefined;
  /** `minutes` is the longest countdown wanted. */
  SessionSetup: { minutes?: number; type?: 'sunbed' } | undefined;
  Timer: undefined;
  LoggedSession: { id: string };
  /** `date` is the form's initial day, as YYYY-MM-DD. */
  PastSession: { date?: string } | undefined;
  Progress: undefined;
  Restore: undefined;
  Premium: undefined;
  Plan: undefined;
  Spots: undefined;
  Spot: Pick<Spot, 'id' | 'name' | 'kind' | 'lat' | 'lon'>;
  Limits: undefined;
  Profile: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Credits: undefined;
  Scan: undefined;
  NewScan: undefined;
  ScanResult: { id: string };
  /** Opens on this scan and the one before it, or else on the latest two. */
  CompareScans: { id?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
