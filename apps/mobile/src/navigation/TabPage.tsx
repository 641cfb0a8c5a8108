import type { ReactNode } from 'react';
import { Page, Text, Toolbar } from '../components';
import { TabHeader } from './TabHeader';

interface TabPageProps {
  title: string;
  /** Controls under the title. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function TabPage({ title, toolbar, children }: TabPageProps): ReactNode {
  return (
    <Page>
      <TabHeader />
      <Toolbar>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {toolbar}
      </Toolbar>
      {children}
    </Page>
  );
}
