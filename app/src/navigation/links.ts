import { dateSchema } from '@apricate/rules';
import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/lib/routes';

export const links: LinkingOptions<Routes> = {
  prefixes: ['apricate://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: 'today', Log: 'log', VitaminD: 'vitamin-d', Settings: 'settings' } },
      Onboarding: 'welcome',
      Places: { path: 'places', parse: { keep: (text) => text === 'true' } },
      Week: 'week',
      SessionSetup: {
        path: 'session',
        parse: { minutes: (text) => (/^[1-9]\d*$/.test(text) ? Number(text) : undefined) },
      },
      Timer: 'timer',
      LoggedSession: 'log/:id',
      PastSession: { path: 'past-session', parse: { date: (text) => dateSchema.safeParse(text).data } },
      Progress: 'progress',
      Premium: 'premium',
      Plan: 'plan',
      Spots: 'spots',
      Scan: 'scan',
      NewScan: 'scan/new',
      ScanResult: 'scan/result/:id',
      CompareScans: 'scan/compare',
      Limits: 'limits',
      Profile: 'profile',
      Disclaimer: 'disclaimer',
      Privacy: 'privacy',
      Credits: 'credits',
    },
  },
};
