import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from './use-confirmation';

/** Asks before the user leaves a form with changes. Call the returned function after saving, before navigating. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const confirmDiscarding = useDiscardConfirmation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else
      void confirmDiscarding(t('discardChanges.keepEditing')).then(
        (isConfirmed) => isConfirmed && navigation.dispatch(action),
      );
  });

  return () => {
    isSavedRef.current = true;
  };
}
