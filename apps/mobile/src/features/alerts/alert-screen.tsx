import type { Alert } from '@business-travel/domain/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useLocalQuery } from '../../services';
import { Card, Chip, ChipRow, Header, RecordLoader, Screen, ScrollContent, Text } from '../../ui';
import { KIND_ICONS, SEVERITY_TONES } from './alert-row';
import { alertQuery } from './queries';

function AlertDetails({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTimestamp } = useFormatter();
  return (
    <Screen>
      <Header title={t(`kinds.${alert.kind}`)} />
      <ScrollContent>
        <Card>
          <ChipRow>
            <Chip
              icon={KIND_ICONS[alert.kind]}
              tone={SEVERITY_TONES[alert.severity]}
              label={t(`severities.${alert.severity}`)}
            />
          </ChipRow>
          <Text role="heading" variant="title">
            {alert.title}
          </Text>
          <Text selectable>{alert.body}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(alert.areaName, alert.sourceName, formatTimestamp(alert.issuedAt))}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export function AlertScreen({ alertId }: { alertId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(alertQuery, alertId)}>
      {(alert) => <AlertDetails alert={alert} />}
    </RecordLoader>
  );
}
