import { isAlertActive, type Alert } from '@business-travel/domain/alerts';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useDistanceFormatter, useFormatter } from '../../i18n';
import { useCurrentTime, useLocalQuery } from '../../services';
import {
  Card,
  Chip,
  ChipRow,
  Header,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  radius,
  RecordLoader,
  Screen,
  ScrollContent,
  Text,
  useOpenUrl,
} from '../../ui';
import { HelpContacts, ReplyControls } from '../safety';
import { KIND_ICONS, SEVERITY_TONES } from './alert-row';
import { AreaMap } from './area-map';
import { alertQuery } from './queries';

function AlertFacts({ alert }: { alert: Alert }): ReactElement {
  const { area, areaName, sourceName, sourceUrl, issuedAt, expiresAt } = alert;
  const { t } = useTranslation('alerts');
  const { formatTimestamp } = useFormatter();
  const formatDistance = useDistanceFormatter();
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {area && (
        <View style={styles.map}>
          <AreaMap area={area} tone={SEVERITY_TONES[alert.severity]} />
        </View>
      )}
      {areaName && (
        <ListRow
          leading={<IconTile icon={MapPin} tone="textSecondary" />}
          title={areaName}
          subtitle={area && t('within', { distance: formatDistance(area.radiusM) })}
        />
      )}
      {expiresAt !== null && (
        <ListRow
          leading={<IconTile icon={Clock} tone="textSecondary" />}
          title={t('until', { time: formatTimestamp(expiresAt) })}
        />
      )}
      {sourceName && (
        <ListRow
          leading={<IconTile icon={RadioTower} tone="textSecondary" />}
          title={sourceName}
          subtitle={joinDetails(t('source'), formatTimestamp(issuedAt))}
          trailing={sourceUrl && <Icon icon={ExternalLink} color="accent" isDirectional />}
          onPress={sourceUrl ? () => openUrl(sourceUrl) : undefined}
        />
      )}
    </ListCard>
  );
}

function AlertDetails({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const isActive = isAlertActive(alert, useCurrentTime().now);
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
            {!isActive && <Chip label={t('ended')} />}
          </ChipRow>
          <Text role="heading" variant="title">
            {alert.title}
          </Text>
          {alert.body !== '' && (
            <Text selectable hasOwnDirection>
              {alert.body}
            </Text>
          )}
          {isActive && alert.needsSafetyReply && <ReplyControls alertId={alert.id} />}
        </Card>
        {isActive && (alert.needsSafetyReply || alert.severity === 'critical') && (
          <HelpContacts tripId={alert.tripId} />
        )}
        <AlertFacts alert={alert} />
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

const styles = StyleSheet.create({
  map: {
    height: 200,
    overflow: 'hidden',
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
});
