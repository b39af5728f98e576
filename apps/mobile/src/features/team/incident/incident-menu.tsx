import type { IncidentSummary } from '@business-travel/domain/safety';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareBytes } from '../../../files';
import { useAccountServices } from '../../../services';
import { MenuButton, MenuItem, useAction, useConfirmation } from '../../../ui';
import { useTeamRequest } from '../team-queries';

export function IncidentMenu({ incident }: { incident: IncidentSummary }): ReactElement {
  const { id, title, isOpen, isFromFeed, counts } = incident;
  const { t } = useTranslation('safety');
  const account = useAccountServices();
  const sendRequest = useTeamRequest();
  const requestConfirmation = useConfirmation();

  const exportLog = useAction(async () => {
    const response = await account.api.sendRequest(`incidents/${id}/log`);
    await shareBytes(account, new Uint8Array(await response.arrayBuffer()), {
      title,
      extension: 'csv',
      mimeType: 'text/csv',
    });
  });
  const closeIncident = useAction(async () => {
    const { help = 0, no_reply: overdue = 0, awaiting = 0 } = counts;
    const total = help + overdue + awaiting;
    const isConfirmed = await requestConfirmation({
      title,
      message: total > 0 ? t('incident.closeWarning', { total }) : t('incident.closeMessage'),
      confirmLabel: t('incident.close'),
      isDestructive: total > 0,
    });
    if (isConfirmed) await sendRequest(`incidents/${id}/close`, { method: 'post' });
  });

  return (
    <MenuButton title={title}>
      {isOpen && !isFromFeed && (
        <MenuItem
          icon={Pencil}
          label={t('incident.update')}
          onPress={() => router.push(`/edit-alert?incidentId=${id}`)}
        />
      )}
      <MenuItem icon={FileSpreadsheet} label={t('incident.exportLog')} onPress={exportLog.runAction} />
      {isOpen && (
        <MenuItem
          icon={CircleCheck}
          tone="danger"
          label={t('incident.close')}
          onPress={closeIncident.runAction}
        />
      )}
    </MenuButton>
  );
}
