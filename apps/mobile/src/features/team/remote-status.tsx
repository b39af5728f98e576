import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api';
import { useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { Banner, ErrorState, OfflineState, RowsSkeleton } from '../../ui';
import { useRefusalMessage } from '../companies';
import { useRefreshTeam, type RemoteQuery } from './team-queries';

/** A skeleton or an error until every query has data, then a banner with the data's age while a refresh fails. */
export function RemoteStatus({ queries }: { queries: RemoteQuery<unknown>[] }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormatter();
  const getRefusalMessage = useRefusalMessage();
  const refreshTeam = useRefreshTeam();
  useCurrentTime();
  const failedQuery = queries.find(({ error }) => error !== null);

  if (failedQuery && failedQuery.data === undefined) {
    if (failedQuery.error instanceof UnreachableError)
      return <OfflineState onRetry={() => void refreshTeam()} />;
    return <ErrorState message={getRefusalMessage(failedQuery.error)} onRetry={() => void refreshTeam()} />;
  }
  if (failedQuery) {
    const age = formatAge(failedQuery.dataUpdatedAt);
    return (
      <Banner
        icon={WifiOff}
        tone="warning"
        title={t('updated', { age })}
        message={getRefusalMessage(failedQuery.error)}
      />
    );
  }
  return queries.some(({ data }) => data === undefined) && <RowsSkeleton />;
}
