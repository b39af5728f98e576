import { RecipientCountSchema, type IncidentRequest } from '@business-travel/domain/safety';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Skeleton } from '../../../ui';
import { useRefusalMessage } from '../../companies';
import { useTeamQuery } from '../team-queries';

export function AudienceBanner({ area, severity }: Pick<IncidentRequest, 'area' | 'severity'>): ReactElement {
  const { t } = useTranslation('safety');
  const getRefusalMessage = useRefusalMessage();
  const { data, error } = useTeamQuery('incidents/audience', RecipientCountSchema, {
    method: 'post',
    json: { area },
  });
  if (error) return <Banner icon={WifiOff} tone="warning" title={getRefusalMessage(error)} />;
  if (!data) return <Skeleton height={38} />;
  return (
    <Banner
      icon={Users}
      tone="accent"
      title={t('incident.recipientCount', { count: data.recipientCount })}
      message={t(
        severity === 'critical' && data.recipientCount > 0 ? 'form.asksForReply' : 'incident.laterArrivals',
      )}
    />
  );
}
