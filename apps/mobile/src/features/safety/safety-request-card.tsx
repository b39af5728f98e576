import type { Alert } from '@business-travel/domain/alerts';
import { isOpenHelpRequest } from '@business-travel/domain/safety';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { useLocalQuery } from '../../services';
import { Card, Chip, createThemedStyles, spacing, Text, Touchable } from '../../ui';
import { EmergencySummary, HelpContacts } from './emergency-contacts';
import { currentRepliesQuery } from './queries';
import { ReplyControls } from './reply-controls';

export function SafetyRequestCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['safety', 'alerts']);
  const { formatAge } = useFormatter();
  const styles = useStyles();
  const reply = useLocalQuery(currentRepliesQuery).data?.get(alert.id);
  const needsHelp = reply !== undefined && isOpenHelpRequest(reply);
  return (
    <>
      <Card style={[styles.card, (!reply || needsHelp) && styles.urgentCard]}>
        <View style={styles.topLine}>
          <Chip icon={TriangleAlert} tone="danger" label={t(`alerts:severities.${alert.severity}`)} />
          <Text variant="caption" color="textSecondary">
            {formatAge(alert.deliveredAt)}
          </Text>
        </View>
        <Touchable onPress={() => router.push(`/alerts/${alert.id}`)} style={styles.content}>
          <Text variant="title">{alert.title}</Text>
          {alert.body !== '' && (
            <Text color="textSecondary" numberOfLines={3} hasOwnDirection>
              {alert.body}
            </Text>
          )}
          {!reply && <Text variant="bodyStrong">{t('reply.prompt')}</Text>}
        </Touchable>
        <ReplyControls alertId={alert.id} />
        {!needsHelp && <EmergencySummary tripId={alert.tripId} />}
      </Card>
      {needsHelp && <HelpContacts tripId={alert.tripId} />}
    </>
  );
}

/** For an open help request that has no alert, or whose alert has ended. */
export function HelpRequestCard({ alertId }: { alertId: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, styles.urgentCard]}>
      <ReplyControls alertId={alertId} />
      <EmergencySummary tripId={null} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.surface },
  urgentCard: { borderColor: colors.danger },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  content: { gap: spacing.xs },
}));
