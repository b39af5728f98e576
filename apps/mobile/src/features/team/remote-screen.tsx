import type { ReactNode } from 'react';
import { Header, Screen, ScrollContent } from '../../ui';
import { RemoteStatus } from './remote-status';
import type { RemoteQuery } from './team-queries';

/** Shows a loading or error screen until `query` has data. `children` renders the whole screen. */
export function RemoteScreen<TData>({
  query,
  children,
}: {
  query: RemoteQuery<TData>;
  children: (data: TData) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <RemoteStatus queries={[query]} />
      </ScrollContent>
    </Screen>
  );
}
