import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { Point } from '@/components/Points';

export type Feature = 'plan' | 'spots' | 'scan';

export const FEATURES: Record<Feature, Point & { pitch: string }> = {
  plan: {
    icon: CalendarCheck,
    title: '14-day plan',
    text: 'Minutes and rest days that fit your week.',
    pitch: 'A plan that fits your skin',
  },
  spots: {
    icon: TreePalm,
    title: 'Nearby spots',
    text: 'Beaches and lakes, with the UV at each.',
    pitch: 'Find your place in the sun',
  },
  scan: {
    icon: ScanFace,
    title: 'Skin scan',
    text: 'Follow tone and evenness from a selfie.',
    pitch: 'See how your skin changes',
  },
};
