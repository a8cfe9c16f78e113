import { type Spf, SPFS } from '@apricate/rules';
import type { ReactNode } from 'react';
import { spfLabel } from '@/lib/format';
import { type Choice, Segmented } from './Segmented';

export const SPF_OPTIONS = SPFS.map((value) => ({
  value,
  label: value === 0 ? 'None' : spfLabel(value).replace('SPF ', ''),
  spoken: spfLabel(value),
}));

export function SpfPicker(choice: Choice<Spf>): ReactNode {
  return <Segmented label="Sunscreen" options={SPF_OPTIONS} {...choice} />;
}
