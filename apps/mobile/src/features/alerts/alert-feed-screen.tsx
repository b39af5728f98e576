import type { Alert } from '@business-travel/domain/alerts';
import { useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../report-error';
import { useAccountServices, useLocalQuery } from '../../services';
import { EmptyState, Halo, LargeHeader, QueryView, Screen, SectionList } from '../../ui';
import { OfflineBanner } from '../sync-status';
import { AlertRow } from './alert-row';
import { alertsQuery, lastReadAt } from './queries';

function AlertFeed({ alerts }: { alerts: Alert[] }): ReactElement {
  const { t } = useTranslation('alerts');
  const { database, syncEngine } = useAccountServices();
  const isFocused = useIsFocused();
  const newestDeliveredAt = alerts[0]?.deliveredAt;

  useEffect(() => {
    if (isFocused && newestDeliveredAt) lastReadAt.writeValue(database, newestDeliveredAt).catch(reportError);
  }, [database, isFocused, newestDeliveredAt]);

  return (
    <SectionList
      header={<OfflineBanner />}
      sections={[{ key: 'alerts', items: alerts }]}
      getItemKey={(alert) => alert.id}
      renderItem={(alert) => <AlertRow alert={alert} />}
      onRefresh={syncEngine.requestSync}
      footer={
        alerts.length === 0 && (
          <EmptyState picture={<Halo icon={Bell} />} title={t('empty.title')} message={t('empty.message')} />
        )
      }
    />
  );
}

export function AlertFeedScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <QueryView query={useLocalQuery(alertsQuery)}>{(alerts) => <AlertFeed alerts={alerts} />}</QueryView>
    </Screen>
  );
}
