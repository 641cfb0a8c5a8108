import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { ResourceFallback } from '../feedback/ResourceView';
import { Header } from './Header';
import { Page } from './Page';
import { ScrollBody } from './ScrollBody';

interface ResourcePageProps<Data> {
  title: string;
  actions?: ReactNode;
  resource: Resource<Data | null>;
  children(data: Data): ReactNode;
}

/** A page whose whole body, such as a form or a list, needs one record first. */
export function ResourcePage<Data>({
  title,
  actions,
  resource,
  children,
}: ResourcePageProps<Data>): ReactNode {
  return (
    <Page>
      <Header title={title} actions={actions} />
      {resource.data ? (
        children(resource.data)
      ) : (
        <ScrollBody>
          <ResourceFallback resource={resource} />
        </ScrollBody>
      )}
    </Page>
  );
}
