import { type Profile, profileSchema, SKIN_TYPES, typedNumber, VIT_D_GOAL_IU } from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const profileFormSchema = profileSchema.pick({ goalShade: true, defaultSpf: true }).extend({
  skinType: z.literal(SKIN_TYPES, 'Choose the description that fits you best.'),
  vitDGoalIu: typedNumber({ ...VIT_D_GOAL_IU, unit: 'IU' }),
});

export type ProfileAnswers = z.output<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<z.input<typeof profileFormSchema>, unknown, ProfileAnswers>;

/** The form behind onboarding and Settings. Skin type has no default, since a wrong one burns. */
export function useProfileForm(profile?: Profile): ProfileForm {
  return useForm<z.input<typeof profileFormSchema>, unknown, ProfileAnswers>({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: {
      skinType: profile?.skinType,
      goalShade: profile?.goalShade ?? 2,
      defaultSpf: profile?.defaultSpf ?? 30,
      vitDGoalIu: String(profile?.vitDGoalIu ?? VIT_D_GOAL_IU.default),
    },
  });
}
