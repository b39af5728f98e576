import type { AttachmentFile } from '@business-travel/domain/attachments';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../database';
import { UserFacingError } from '../../expected-errors';
import { useAccountServices } from '../../services';
import { MenuItem, MenuSheet, useAction, useDeleteConfirmation } from '../../ui';
import { getAttachmentUri, shareAttachment } from '../attachments';
import { deleteDraft, findDraft } from './drafts';
import { getEntryFormHref } from './navigation';
import type { EntryWithPhotos } from './queries';

interface EntryMenuProps extends EntryWithPhotos {
  title: string;
  onClose: () => void;
}

export function EntryMenu({ entry, photos: [firstPhoto], title, onClose }: EntryMenuProps): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const account = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();
  const target = { tripId: entry.tripId, entryId: entry.id };

  const shareText = useAction(() => account.adapters.sharing.shareText(`${title}\n${entry.text}`));
  const sharePhoto = useAction(async (photo: AttachmentFile) => {
    if ((await getAttachmentUri(account, photo)) === null)
      throw new UserFacingError(t('common:files.notDownloaded'));
    await shareAttachment(account, photo, entry.placeName ?? t('entry'));
  });
  const deleteEntry = useAction(async () => {
    if (!(await confirmDeletion(t('deleteTitle')))) return;
    await deleteRecord(account.database, journalEntriesTable, entry.id);
    const draft = await findDraft(account.database, target);
    if (draft) await deleteDraft(account, draft);
  });

  return (
    <MenuSheet title={title} onClose={onClose}>
      <MenuItem
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => router.push(getEntryFormHref(target))}
      />
      {firstPhoto && entry.postcardFrame === null && (
        <MenuItem
          icon={Stamp}
          label={t('share.postcard')}
          onPress={() => router.push({ pathname: '/postcard', params: target })}
        />
      )}
      {firstPhoto && (
        <MenuItem
          icon={ImageIcon}
          label={t('share.photo')}
          onPress={() => sharePhoto.runAction(firstPhoto)}
        />
      )}
      {entry.text !== null && <MenuItem icon={Share} label={t('share.text')} onPress={shareText.runAction} />}
      <MenuItem
        icon={Trash}
        tone="danger"
        label={t('common:actions.delete')}
        onPress={deleteEntry.runAction}
      />
    </MenuSheet>
  );
}
