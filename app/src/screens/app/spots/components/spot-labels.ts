import type { Spot } from '@apricate/rules';
import type { LucideIcon } from 'lucide-react-native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

export const SPOT_KINDS: Record<Spot['kind'], { label: string; icon: LucideIcon }> = {
  beach: { label: 'Beach', icon: TreePalm },
  lake: { label: 'Lake', icon: Sailboat },
  lido: { label: 'Lido', icon: WavesLadder },
  park: { label: 'Park', icon: Trees },
};

/** "2.3 km", or "27 km" from ten on. */
export function distanceLabel(km: number): string {
  const tenths = Math.round(km * 10) / 10;
  return `${tenths < 10 ? tenths : Math.round(tenths)}\u00a0km`;
}
