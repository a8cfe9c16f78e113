import { REAPPLY_MIN } from '@apricate/rules';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PillButton } from '@/components/PillButton';
import { GoalFields } from '@/components/profile/GoalFields';
import { type ProfileAnswers, useProfileForm } from '@/components/profile/profile-form';
import { SkinTypeField } from '@/components/profile/SkinTypeField';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { PermissionStep } from './components/PermissionStep';
import { StepLayout } from './components/Step.layout';
import { WelcomeStep } from './components/WelcomeStep';

const SKIN_INTRO = {
  title: 'Your skin',
  text: 'Think of the first sunny day of the year, with no sunscreen. If two fit, take the lower number.',
};
const GOALS_INTRO = { title: 'Your goals', text: 'You can change these at any time in Settings.' };

export function OnboardingScreen(): ReactNode {
  const { alerts, clock, places, ports, profile } = useStores();
  const { control, trigger, handleSubmit } = useProfileForm();
  const skinType = useWatch({ control, name: 'skinType' });
  const attempt = useAttempt();
  const [step, setStep] = useState(0);
  const [disclaimerAcceptedAt, setAcceptedAt] = useState(0);
  const position = { step, onBack: () => setStep(step - 1) };
  const next = (): void => setStep(step + 1);

  function accept(): void {
    setAcceptedAt(clock.read());
    next();
  }

  async function askLocation(): Promise<void> {
    await ports.locator.requestPermission();
    // The fix and the forecast arrive while the last step is read.
    void places.locate();
  }

  function saveProfile(answers: ProfileAnswers): void {
    // Goal shade 1 is the natural tone, so there is no tan window to announce.
    const hasTanningGoal = answers.goalShade > 1;
    profile.save({
      ...answers,
      disclaimerAcceptedAt,
      reapplyMin: REAPPLY_MIN.default,
      unitsTemp: ports.device.habits().unitsTemp,
      alerts: { window: hasTanningGoal, turn: true, reapply: true, highUv: true, water: true },
    });
  }

  switch (step) {
    case 0:
      return <WelcomeStep onAccept={accept} />;
    case 1:
      return (
        <StepLayout
          {...position}
          intro={SKIN_INTRO}
          footer={<PillButton label="Continue" large disabled={!skinType} onPress={next} />}
        >
          <SkinTypeField control={control} />
        </StepLayout>
      );
    case 2:
      return (
        <StepLayout
          {...position}
          intro={GOALS_INTRO}
          footer={<PillButton label="Continue" large onPress={async () => (await trigger()) && next()} />}
        >
          <GoalFields control={control} />
        </StepLayout>
      );
    case 3:
      return <PermissionStep {...position} ask="location" request={askLocation} onDone={next} />;
    default: {
      const submit = handleSubmit((answers) => attempt(() => saveProfile(answers)));
      return (
        <PermissionStep {...position} ask="alerts" request={alerts.request} onDone={() => void submit()} />
      );
    }
  }
}
