export { AccountLayout as default } from '../../src/shell/account-layout';

export const unstable_settings = { anchor: '(tabs)' };
