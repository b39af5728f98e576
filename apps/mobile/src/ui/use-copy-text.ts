import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from './toast';
import { useAction } from './use-action';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useAction(async (text: string) => {
    await setStringAsync(text);
    showToast({ kind: 'success', message: t('copied') });
  }).runAction;
}
