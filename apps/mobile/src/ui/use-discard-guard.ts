import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../services';

/** Asks before the user leaves a form with changes. Call the returned function after saving, before navigating. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
      return;
    }
    const confirmation = {
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    };
    void dialogs
      .requestConfirmation(confirmation)
      .then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
