import { router, useIsFocused } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useLocalQuery, usePermission } from '../../services';
import { IconTile, ListCard, ListRow } from '../../ui';
import { shareLocationQuery } from './queries';

function LocationStatusRow(): ReactElement {
  const { t } = useTranslation('safety');
  const hasConsent = useLocalQuery(shareLocationQuery).data;
  const isSharing = usePermission('location').status === 'granted' && hasConsent;
  return (
    <ListRow
      leading={
        isSharing ? (
          <IconTile icon={MapPin} tone="success" />
        ) : (
          <IconTile icon={MapPinOff} tone="textSecondary" />
        )
      }
      title={t('location.title')}
      subtitle={t(isSharing ? 'location.on' : 'location.off')}
      onPress={() => router.push('/location-sharing')}
    />
  );
}

/** The key makes the row read the permission again on return from the consent screen. */
export function LocationRow(): ReactElement {
  return <LocationStatusRow key={String(useIsFocused())} />;
}

/** Renders nothing for a user without a company, who has no one to share with. */
export function LocationSettings(): ReactNode {
  if (useCurrentUser().account.companyId === null) return null;
  return (
    <ListCard>
      <LocationRow />
    </ListCard>
  );
}
