import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../services';
import { useAction, useConfirmation } from '../../ui';

/** Asks first, and warns when signing out would lose changes that have not synced. */
export function useSignOut(): () => void {
  const { t } = useTranslation('auth');
  const { sessionManager } = useAppServices();
  const requestConfirmation = useConfirmation();
  return useAction(async () => {
    const unsentCount = (await sessionManager.store.getState().account?.countUnsentItems()) ?? 0;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsyncedWarning', { total: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }).runAction;
}
