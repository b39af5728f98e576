import { addFakePush } from '@business-travel/dev-device/src/fake-push';
import { registerApp } from '@business-travel/mobile/src/shell/register-app';
import { AppRegistry } from 'react-native';
import { createPreviewAdapters } from './src/adapters';
import { PhoneFrame } from './src/phone-frame';

AppRegistry.setWrapperComponentProvider(() => PhoneFrame);
registerApp(addFakePush(createPreviewAdapters()));
