import type { Guide } from '@business-travel/domain/guides';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentTime, useLocalQuery } from '../../services';
import { Header, RecordLoader, Screen } from '../../ui';
import { tripPlanQuery } from '../trips';
import { MissingGuideView } from './missing-guide-view';
import { resolveCity, type TripCity } from './navigation';
import { useGuide } from './use-guide';

export interface CityGuideProps extends TripCity {
  guide: Guide;
}

export interface GuideRouteProps {
  tripId: string;
  cityKey: string | undefined;
}

interface RenderProps {
  /** Renders the whole screen. */
  children: (props: CityGuideProps) => ReactNode;
}

function CityGuideLoader({ plan, city, children }: TripCity & RenderProps): ReactNode {
  const result = useGuide(city);
  if (result.status === 'ready') return children({ plan, city, guide: result.guide });
  return (
    <Screen>
      <Header />
      <MissingGuideView plan={plan} city={city} result={result} />
    </Screen>
  );
}

/** Shows a loading, empty or error screen until the trip and its guide are available. */
export function GuideLoader({ tripId, cityKey, children }: GuideRouteProps & RenderProps): ReactElement {
  const { now } = useCurrentTime();
  return (
    <RecordLoader query={useLocalQuery(tripPlanQuery, tripId)}>
      {(plan) => (
        <CityGuideLoader plan={plan} city={resolveCity(plan, cityKey, now)}>
          {children}
        </CityGuideLoader>
      )}
    </RecordLoader>
  );
}
