export { CrashScreen as ErrorBoundary } from '../src/shell/crash-screen';
export { RootLayout as default } from '../src/shell/root-layout';
