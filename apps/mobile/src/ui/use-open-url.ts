import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './toast';

/** Returns a function that hands a URL to another app, and shows a toast if the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) =>
    void Linking.openURL(url).catch(() => showToast({ kind: 'error', message: t('errors.noApp') }));
}

/** Opens the dialler. The "(0)" that some write after a country code is not dialled. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const openUrl = useOpenUrl();
  return (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`);
}
