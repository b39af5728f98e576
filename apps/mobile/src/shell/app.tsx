import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { AppServices } from '../services';
import { ServicesProvider } from './services-provider';

const routeFiles = require.context('../../app', true, /\.tsx$/);

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeFiles} />
    </ServicesProvider>
  );
}
