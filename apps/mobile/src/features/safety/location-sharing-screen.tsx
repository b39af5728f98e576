import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Switch, useWindowDimensions } from 'react-native';
import { reportError } from '../../report-error';
import { useAccountServices, useAdapters, useLocalQuery, usePermission } from '../../services';
import {
  Banner,
  Button,
  EmptyState,
  Footer,
  Halo,
  Header,
  IconTile,
  ListCard,
  ListRow,
  RecordLoader,
  Screen,
  ScrollContent,
  useAction,
  useTheme,
} from '../../ui';
import { membershipQuery } from '../companies';
import { saveLocationConsent } from './location-sharing';
import { shareLocationQuery } from './queries';

/** On a shorter screen the picture would push the terms out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 780;

const TERMS = [
  { key: 'when', icon: Clock },
  { key: 'who', icon: Eye },
  { key: 'what', icon: Eraser },
] as const;

function BackgroundPermissionBanner(): ReactNode {
  const { t } = useTranslation('safety');
  const { backgroundLocation } = useAdapters();
  const [hasPermission, setHasPermission] = useState(true);
  const requestPermission = useAction(async () => {
    await backgroundLocation.requestPermission();
    setHasPermission(await backgroundLocation.hasPermission());
  });

  useEffect(() => {
    const readPermission = (): void =>
      void backgroundLocation.hasPermission().then(setHasPermission, reportError);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [backgroundLocation]);

  if (hasPermission) return null;
  return (
    <Banner icon={Info} tone="warning" title={t('location.foregroundOnly')}>
      <Button
        variant="surface"
        size="compact"
        label={t('location.allowAlways')}
        onPress={requestPermission.runAction}
      />
    </Banner>
  );
}

function ConsentControls(): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { colors } = useTheme();
  const account = useAccountServices();
  const hasConsent = useLocalQuery(shareLocationQuery).data ?? false;
  const { status, requestPermission } = usePermission('location');
  const allowLocation = useAction(requestPermission);
  const changeConsent = useAction(async (shareLocation: boolean) => {
    if (shareLocation && status === 'requestable') await requestPermission();
    await saveLocationConsent(account, shareLocation);
  });
  return (
    <Footer>
      {hasConsent && status === 'granted' && <BackgroundPermissionBanner />}
      {(status === 'blocked' || (hasConsent && status === 'requestable')) && (
        <Banner icon={MapPinOff} tone="warning" title={t('location.off')} message={t('location.denied')}>
          <Button
            variant="surface"
            size="compact"
            label={t(status === 'blocked' ? 'common:actions.openSettings' : 'common:actions.retry')}
            onPress={allowLocation.runAction}
          />
        </Banner>
      )}
      <ListCard>
        <ListRow
          title={t('location.share')}
          trailing={
            <Switch
              accessibilityLabel={t('location.share')}
              value={hasConsent}
              trackColor={{ true: colors.success }}
              onValueChange={changeConsent.runAction}
            />
          }
        />
      </ListCard>
    </Footer>
  );
}

export function LocationSharingScreen(): ReactElement {
  const { t } = useTranslation('safety');
  const hasRoomForPicture = useWindowDimensions().height >= MIN_PICTURE_WINDOW_HEIGHT;
  return (
    <RecordLoader query={useLocalQuery(membershipQuery)}>
      {({ companyName }) => (
        <Screen>
          <Header title={t('location.title')} />
          <ScrollContent>
            <EmptyState
              picture={hasRoomForPicture && <Halo icon={MapPin} />}
              title={t('location.headline')}
              message={t('location.message', { company: companyName })}
            />
            <ListCard>
              {TERMS.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  leading={<IconTile icon={icon} tone="accent" />}
                  title={t(`location.${key}.title`)}
                  subtitle={t(`location.${key}.message`)}
                />
              ))}
            </ListCard>
          </ScrollContent>
          <ConsentControls />
        </Screen>
      )}
    </RecordLoader>
  );
}
