import { addFakePush } from '@business-travel/dev-device/src/fake-push';
import { registerApp } from '@business-travel/mobile/src/shell/register-app';
import { createPreviewAdapters } from './src/adapters';
import { emulateFontScale } from './src/font-scale';
import { PhoneFrame } from './src/phone-frame';

emulateFontScale(Number(localStorage.getItem('font-scale') ?? 1));
registerApp(addFakePush(createPreviewAdapters()), PhoneFrame);
