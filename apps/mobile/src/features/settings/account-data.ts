import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { UserFacingError } from '../../expected-errors';
import { downloadGeneratedFile, getAccountPath } from '../../files';
import { useAccountServices, useAppServices } from '../../services';
import { useAction, useConfirmation, type Action } from '../../ui';

const EXPORT_FILE_NAME = 'business-travel-export.zip';

export function useDataExport(): Action<[]> {
  const account = useAccountServices();
  const { fileStore, sharing } = account.adapters;
  return useAction(async () => {
    const path = getAccountPath(account, 'exports', EXPORT_FILE_NAME);
    // The archive has no known checksum, so this request rules out a captive portal first.
    await account.api.sendRequest('ready');
    await downloadGeneratedFile(account, { apiPath: 'account/export', path });
    const uri = await fileStore.getDisplayUri(path);
    if (uri) await sharing.shareFile({ uri, fileName: EXPORT_FILE_NAME, mimeType: 'application/zip' });
  });
}

export function useAccountDeletion(): Action<[]> {
  const { t } = useTranslation('settings');
  const { api } = useAccountServices();
  const { sessionManager } = useAppServices();
  const requestConfirmation = useConfirmation();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.sendRequest('account', { method: 'delete', retry: 0 }).catch((error: unknown) => {
      throw getErrorCode(error) === 'last_manager' ? new UserFacingError(t('deletion.lastManager')) : error;
    });
    await sessionManager.signOut();
  });
}
