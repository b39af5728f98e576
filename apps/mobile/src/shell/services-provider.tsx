import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppServicesContext, type AppServices } from '../services';

export function ServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
    </AppServicesContext>
  );
}
