import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useAction, useConfirmation } from '../../../ui';

export function DeleteButton({ onDelete }: { onDelete: () => Promise<void> }): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const requestConfirmation = useConfirmation();
  const label = t('common:actions.delete');
  const deleteExpense = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('form.deleteTitle'),
      message: t('common:deleteMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  });
  return <IconButton icon={Trash} accessibilityLabel={label} onPress={deleteExpense.runAction} />;
}
