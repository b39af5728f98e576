import { findCheckInSite, type Flight } from '@business-travel/domain/flights';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useLocalQuery } from '../../services';
import {
  Button,
  EmptyState,
  ErrorState,
  Footer,
  Halo,
  Header,
  IconButton,
  RecordLoader,
  Screen,
  ScrollContent,
  useCopyText,
  useOpenUrl,
} from '../../ui';
import { flightQuery } from './queries';

function CheckInPage({
  url,
  onUrlChange,
}: {
  url: string;
  onUrlChange: (url: string) => void;
}): ReactElement {
  const { t } = useTranslation('flights');
  const { WebView } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <WebView url={url} onUrlChange={onUrlChange} onError={() => setHasFailed(true)} />;
  return (
    <ScrollContent>
      <ErrorState message={t('checkIn.loadError')} onRetry={() => setHasFailed(false)} />
    </ScrollContent>
  );
}

function CheckInContent({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const copyText = useCopyText();
  const site = findCheckInSite(flight);
  const [currentUrl, setCurrentUrl] = useState(site?.url ?? '');
  const openUrl = useOpenUrl();
  const { id, confirmationCode } = flight.segment;
  return (
    <Screen>
      <Header
        navigation="close"
        title={currentUrl ? new URL(currentUrl).hostname : t('checkIn.action')}
        actions={
          site && (
            <IconButton
              icon={ExternalLink}
              accessibilityLabel={t('checkIn.openInBrowser')}
              onPress={() => openUrl(currentUrl)}
            />
          )
        }
      />
      {site ? (
        <CheckInPage url={site.url} onUrlChange={setCurrentUrl} />
      ) : (
        <ScrollContent>
          <EmptyState
            picture={<Halo icon={Plane} />}
            title={t('checkIn.unknownTitle')}
            message={t('checkIn.unknownMessage')}
          />
        </ScrollContent>
      )}
      <Footer>
        {confirmationCode !== null && (
          <Button
            icon={Copy}
            label={t('checkIn.copyCode', { code: confirmationCode })}
            onPress={() => copyText(confirmationCode)}
          />
        )}
        <Button
          variant="link"
          label={t('pass.add')}
          onPress={() => router.push(`/boarding-pass?segmentId=${id}`)}
        />
      </Footer>
    </Screen>
  );
}

export function CheckInScreen({ segmentId }: { segmentId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(flightQuery, segmentId)}>
      {(flight) => <CheckInContent flight={flight} />}
    </RecordLoader>
  );
}
