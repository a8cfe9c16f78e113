import { MERGE_WITHIN, MINUTE, turnInterval } from '@apricate/rules';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { RowGroup, SwitchRow } from '@/components/Rows';
import type { Choice } from '@/components/Segmented';

export function TurnsRow({ minutes, ...choice }: Choice<boolean> & { minutes: number }): ReactNode {
  const interval = turnInterval(minutes);
  const fits = (minutes - interval) * MINUTE > MERGE_WITHIN;
  const note = !choice.value ? 'No turns' : fits ? `Turn every ${interval} min` : 'Too short to need a turn';
  return (
    <RowGroup>
      <SwitchRow icon={RefreshCw} title="Front and back" note={note} {...choice} />
    </RowGroup>
  );
}
