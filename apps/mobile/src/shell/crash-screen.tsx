import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../report-error';
import { ErrorState, Screen, ScrollContent } from '../ui';
import { AppearanceProvider } from './appearance-provider';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => reportError(error), [error]);
  return (
    <AppearanceProvider>
      <Screen>
        <ScrollContent>
          <ErrorState message={t('errors.crash')} onRetry={() => void retry()} />
        </ScrollContent>
      </Screen>
    </AppearanceProvider>
  );
}
