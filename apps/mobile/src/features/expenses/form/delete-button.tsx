import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useAction, useDeleteConfirmation } from '../../../ui';

export function DeleteButton({ onDelete }: { onDelete: () => Promise<void> }): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const confirmDeletion = useDeleteConfirmation();
  const deleteExpense = useAction(async () => {
    if (await confirmDeletion(t('form.deleteTitle'))) await onDelete();
  });

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('common:actions.delete')}
      onPress={deleteExpense.runAction}
    />
  );
}
