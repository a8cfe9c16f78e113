import { type ReactNode, useState } from 'react';
import { LeaveGuard } from '@/components/LeaveGuard';
import { PillButton } from '@/components/PillButton';
import { GoalFields } from '@/components/profile/GoalFields';
import { useProfileForm } from '@/components/profile/profile-form';
import { SkinTypeField } from '@/components/profile/SkinTypeField';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useEditProfile } from '@/lib/useEditProfile';
import { useProfile } from '@/stores/hooks';

export function ProfileScreen(): ReactNode {
  const { control, handleSubmit, formState } = useProfileForm(useProfile());
  const edit = useEditProfile();
  const [saved, setSaved] = useState(false);

  const save = handleSubmit(async (answers) => setSaved(await edit(answers)));
  return (
    <DetailLayout title="Skin and goals" footer={<PillButton label="Save" large onPress={save} />}>
      <SkinTypeField control={control} />
      <GoalFields control={control} />
      <LeaveGuard dirty={formState.isDirty} saved={saved} />
    </DetailLayout>
  );
}
