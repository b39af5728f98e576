export { AuthLayout } from './auth-layout';
export { AuthStep } from './auth-step';
export { CodeSignInScreen } from './code-sign-in-screen';
export { EMAIL_INPUT_PROPS } from './input-props';
export { ResetPasswordScreen } from './reset-password-screen';
export { SignInScreen } from './sign-in-screen';
export { SignUpScreen } from './sign-up-screen';
export { useSignOut } from './use-sign-out';
