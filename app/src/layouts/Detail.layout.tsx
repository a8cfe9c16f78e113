import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { PageLayout, type PageProps } from './Page.layout';

interface Props extends PageProps {
  title: string;
  aside?: ReactNode;
}

/** A screen on the stack, with the way back. */
export function DetailLayout({ title, aside, ...page }: Props): ReactNode {
  const navigation = useNavigation();
  const header = (
    <>
      <PillButton label="Back" icon={ChevronLeft} iconOnly variant="tertiary" onPress={navigation.goBack} />
      <Text variant="title" numberOfLines={3} className="flex-1 text-2xl">
        {title}
      </Text>
      {aside}
    </>
  );
  return <PageLayout header={header} {...page} />;
}
