import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { PillButton } from '@/components/PillButton';
import { GoalFields } from '@/components/profile/GoalFields';
import { useProfileForm } from '@/components/profile/profile-form';
import { SkinTypeField } from '@/components/profile/SkinTypeField';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useEditProfile } from '@/lib/useEditProfile';
import { useProfile } from '@/stores/hooks';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { control, handleSubmit, formState } = useProfileForm(useProfile());
  const edit = useEditProfile();
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(formState.isDirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const save = handleSubmit(async (answers) => setSaved(await edit(answers)));
  return (
    <DetailLayout title="Skin and goals" footer={<PillButton label="Save" large onPress={save} />}>
      <SkinTypeField control={control} />
      <GoalFields control={control} />
      <ConfirmSheet
        open={leaving !== undefined}
        onClose={() => setLeaving(undefined)}
        title="Leave without saving?"
        note="Your changes will be lost."
        action={{ label: 'Discard changes', onPress: () => leaving && navigation.dispatch(leaving) }}
      />
    </DetailLayout>
  );
}
