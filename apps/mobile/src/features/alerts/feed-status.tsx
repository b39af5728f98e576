import type { FeedName } from '@business-travel/domain/alerts';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useLocalQuery, useSyncStatus } from '../../services';
import { Banner, EmptyState, Halo, IconButton, IconTile, ListCard, ListRow, Sheet } from '../../ui';
import { feedStatusesQuery } from './queries';

const PUBLISHERS: Record<FeedName, string> = {
  gdacs: 'GDACS',
  fcdo: 'UK FCDO',
  cdc: 'CDC',
  nws: 'NWS',
  meteoalarm: 'MeteoAlarm',
};

export function FailingFeedsBanner(): ReactNode {
  const { t } = useTranslation('alerts');
  const failingFeeds =
    useLocalQuery(feedStatusesQuery).data?.filter(({ state }) => state === 'failing') ?? [];
  if (failingFeeds.length === 0) return null;
  const topics = failingFeeds.map(({ name }) => t(`feeds.topics.${name}`));
  return (
    <Banner
      icon={CloudAlert}
      tone="warning"
      title={t('feeds.states.failing')}
      message={joinDetails(...topics)}
    />
  );
}

/** Says "no alerts" only if every feed is known to work. */
export function EmptyFeedState(): ReactNode {
  const { t } = useTranslation('alerts');
  const { failure } = useSyncStatus();
  const statuses = useLocalQuery(feedStatusesQuery).data;
  if (!statuses) return null;
  if (failure === null && statuses.length > 0 && statuses.every(({ state }) => state === 'working')) {
    return (
      <EmptyState picture={<Halo icon={Bell} />} title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <EmptyState
      picture={<Halo icon={CloudAlert} tone="warning" />}
      title={t('incomplete.title')}
      message={t('incomplete.message')}
    />
  );
}

export function FeedSourcesButton(): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormatter();
  const statuses = useLocalQuery(feedStatusesQuery).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (statuses.length === 0) return null;
  return (
    <>
      <IconButton icon={RadioTower} accessibilityLabel={t('feeds.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('feeds.title')} onClose={() => setIsOpen(false)}>
          <ListCard>
            {statuses.map(({ name, state, lastSuccessAt }) => (
              <ListRow
                key={name}
                leading={
                  state === 'working' ? (
                    <IconTile icon={Check} tone="success" />
                  ) : (
                    <IconTile icon={CloudAlert} tone="warning" />
                  )
                }
                title={t(`feeds.topics.${name}`)}
                subtitle={joinDetails(
                  PUBLISHERS[name],
                  state !== 'working' && t(`feeds.states.${state}`),
                  lastSuccessAt !== null && t('updated', { age: formatAge(lastSuccessAt) }),
                )}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
