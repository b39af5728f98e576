import { addFakePush } from '@business-travel/dev-device/src/fake-push';
import { registerApp } from '@business-travel/mobile/src/shell/register-app';
import { createPreviewAdapters } from './src/adapters';
import { PhoneFrame } from './src/phone-frame';

registerApp(addFakePush(createPreviewAdapters()), PhoneFrame);
