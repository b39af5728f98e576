import { createNativeAdapters } from './src/adapters';
import { registerApp } from './src/shell/register-app';

registerApp(createNativeAdapters());
