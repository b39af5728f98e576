import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../ports/dialogs';
import { useAdapters } from '../services';

/** Shows a system dialog with a "Cancel" button, and resolves to the user's answer. */
export function useConfirmation(): (confirmation: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return (confirmation) => dialogs.requestConfirmation({ ...confirmation, cancelLabel: t('actions.cancel') });
}
