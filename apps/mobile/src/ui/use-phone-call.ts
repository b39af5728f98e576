import { Linking } from 'react-native';
import { useAction } from './use-action';

/** Opens the dialler. The "(0)" that some write after a country code is not dialled. */
export function usePhoneCall(): (phoneNumber: string) => void {
  return useAction((phoneNumber: string) =>
    Linking.openURL(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`),
  ).runAction;
}
