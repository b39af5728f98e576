import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../ports/dialogs';
import { useAdapters } from '../services';

type ConfirmationRequest = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Shows a system dialog, and resolves to the user's answer. `cancelLabel` defaults to "Cancel". */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return (request) => dialogs.requestConfirmation({ cancelLabel: t('actions.cancel'), ...request });
}

/** `message` defaults to saying that the deletion reaches all devices. */
export function useDeleteConfirmation(): (title: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (title, message = t('deleteMessage')) =>
    requestConfirmation({ title, message, confirmLabel: t('actions.delete'), isDestructive: true });
}

export function useDiscardConfirmation(): (cancelLabel?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (cancelLabel = t('actions.cancel')) =>
    requestConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel,
      isDestructive: true,
    });
}
