import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { PageLayout, type PageProps } from './Page.layout';

interface Props extends PageProps {
  title: string;
  aside?: ReactNode;
}

/** One of the four tabs, under a large title. */
export function TabLayout({ title, aside, ...page }: Props): ReactNode {
  const header = (
    <>
      <Text variant="title" className="grow pl-1">
        {title}
      </Text>
      {aside}
    </>
  );
  return <PageLayout overTabs header={header} {...page} />;
}
