import type { MemberDetails } from '@business-travel/domain/companies';
import type { TravelDocument } from '@business-travel/domain/documents';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import { IconTile, ListRow, MenuItem, MenuSheet, useAction, useConfirmation } from '../../../ui';
import { useTeamRequest } from '../team-queries';

export function MemberDocumentRow({
  member: { userId, trips },
  document,
}: {
  member: MemberDetails;
  document: TravelDocument;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize, formatAge } = useFormatter();
  const sendRequest = useTeamRequest();
  const requestConfirmation = useConfirmation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, title } = document;
  const trip = trips.find(({ tripId }) => tripId === document.tripId);

  const withdraw = useAction(async () => {
    if (
      await requestConfirmation({
        title,
        message: t('withdraw.message'),
        confirmLabel: t('withdraw.action'),
        isDestructive: true,
      })
    ) {
      await sendRequest(`company/members/${userId}/documents/${id}`, { method: 'delete' });
    }
  });

  function openReplacementForm(): void {
    router.push({
      pathname: '/upload-document',
      params: { userId, title, replacesId: id, tripId: trip?.tripId ?? '' },
    });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={FileText} tone="accent" />}
        title={title}
        subtitle={joinDetails(
          document.tripId === null ? t('allTrips') : trip?.destinationCity,
          formatFileSize(document.sizeBytes),
          formatAge(document.updatedAt),
        )}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={title} onClose={() => setIsMenuOpen(false)}>
          <MenuItem icon={RefreshCw} label={t('upload.replace')} onPress={openReplacementForm} />
          <MenuItem icon={Trash} tone="danger" label={t('withdraw.action')} onPress={withdraw.runAction} />
        </MenuSheet>
      )}
    </>
  );
}
