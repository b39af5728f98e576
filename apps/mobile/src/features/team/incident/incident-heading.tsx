import type { IncidentSummary } from '@business-travel/domain/safety';
import { sumBy } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { Button, Footer, spacing, Text, useAction, useToast } from '../../../ui';
import { useTeamRequest } from '../team-queries';
import { listStatusCounts } from '../travellers/status-presentation';

export function IncidentHeading({ incident }: { incident: IncidentSummary }): ReactElement {
  const { t } = useTranslation(['safety', 'alerts']);
  const { formatAge } = useFormatter();
  const recipientCount = sumBy(listStatusCounts(incident.counts), ({ count }) => count);
  return (
    <View style={styles.text}>
      <Text role="heading" variant="title">
        {incident.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t(incident.isOpen ? `alerts:severities.${incident.severity}` : 'alerts:ended'),
          t('incident.recipientCount', { count: recipientCount }),
          formatAge(incident.issuedAt),
        )}
      </Text>
    </View>
  );
}

/** The text that the travellers received, with its source and end. */
export function IncidentMessage({
  incident: { body, areaName, sourceName, expiresAt, isOpen },
}: {
  incident: IncidentSummary;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTimestamp } = useFormatter();
  return (
    <View style={styles.text}>
      {body !== '' && (
        <Text selectable hasOwnDirection>
          {body}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          areaName,
          sourceName,
          isOpen && expiresAt !== null && t('until', { time: formatTimestamp(expiresAt) }),
        )}
      </Text>
    </View>
  );
}

/** Renders nothing once everyone has replied. */
export function AskAgainFooter({
  incident: { id, isOpen, counts },
}: {
  incident: IncidentSummary;
}): ReactNode {
  const { t } = useTranslation('safety');
  const sendRequest = useTeamRequest();
  const showToast = useToast();
  const total = (counts.awaiting ?? 0) + (counts.no_reply ?? 0);
  const askAgain = useAction(async () => {
    await sendRequest(`incidents/${id}/reminders`, { method: 'post', json: {} });
    showToast({ kind: 'success', message: t('actions.askedAgain') });
  });
  if (!isOpen || total === 0) return null;
  return (
    <Footer>
      <Button
        icon={BellRing}
        label={t('incident.askUnanswered', { total })}
        state={askAgain.state}
        onPress={askAgain.runAction}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
