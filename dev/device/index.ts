import { createNativeAdapters } from '@business-travel/mobile/src/adapters';
import { registerApp } from '@business-travel/mobile/src/shell/register-app';
import Constants from 'expo-constants';
import { addFakePush } from './src/fake-push';

/** The backend runs on the computer that serves the bundle. */
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const adapters = createNativeAdapters(`http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`);

registerApp(addFakePush(adapters));
