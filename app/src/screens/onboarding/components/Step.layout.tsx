import { cn } from 'heroui-native/utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { PageLayout, type PageProps } from '@/layouts/Page.layout';
import { useAndroidBack } from '@/lib/useAndroidBack';

const STEPS = [1, 2, 3, 4];

export interface StepPosition {
  step: number;
  onBack: () => void;
}

interface Props extends PageProps, StepPosition {
  intro?: { title: string; text: string };
}

export function StepLayout({ step, onBack, intro, children, ...page }: Props): ReactNode {
  useAndroidBack(onBack);
  const header = (
    <>
      <PillButton label="Back" icon={ChevronLeft} iconOnly variant="tertiary" onPress={onBack} />
      <View className="flex-1 flex-row gap-1.5">
        {STEPS.map((each) => (
          <View
            key={each}
            className={cn('h-1.5 flex-1 rounded-full', each <= step ? 'bg-accent' : 'bg-default')}
          />
        ))}
      </View>
      <Text variant="note" className="tabular-nums">
        {step} of {STEPS.length}
      </Text>
    </>
  );
  return (
    <PageLayout key={step} header={header} {...page}>
      {intro && (
        <View className="gap-1 px-1">
          <Text variant="title">{intro.title}</Text>
          <Text className="text-muted">{intro.text}</Text>
        </View>
      )}
      {children}
    </PageLayout>
  );
}
