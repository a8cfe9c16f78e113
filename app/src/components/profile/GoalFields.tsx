import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../Card';
import { Field } from '../Field';
import { ShadePicker } from '../ShadePicker';
import { SpfPicker } from '../SpfPicker';
import type { ProfileForm } from './profile-form';

export function GoalFields({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const skinType = useWatch({ control, name: 'skinType' });
  const { value: shade, onChange: setShade } = useController({ control, name: 'goalShade' }).field;
  const { value: spf, onChange: setSpf } = useController({ control, name: 'defaultSpf' }).field;
  return (
    <>
      <Card title="Goal shade" note="Choose Natural if you only want not to burn.">
        <ShadePicker label="Goal shade" skinType={skinType} value={shade} onChange={setShade} />
      </Card>
      <Card title="Usual sunscreen" note="The SPF that each session starts with.">
        <SpfPicker value={spf} onChange={setSpf} />
      </Card>
      <Card>
        <Field
          control={control}
          name="vitDGoalIu"
          label="Daily vitamin D goal (IU)"
          hint="Not sure? Leave it as it is."
          inputMode="numeric"
        />
      </Card>
    </>
  );
}
