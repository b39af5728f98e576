export { AuthLayout as default } from '../../src/features/auth';

export const unstable_settings = { anchor: 'sign-in' };
