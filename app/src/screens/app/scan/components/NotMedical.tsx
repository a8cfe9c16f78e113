import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';

export function NotMedical(): ReactNode {
  return (
    <Notice
      icon={Stethoscope}
      title="Not medical advice"
      text="Scores are estimates from a photo and never add to your safe minutes. See a doctor about any mole or spot that is new or changing."
    />
  );
}
