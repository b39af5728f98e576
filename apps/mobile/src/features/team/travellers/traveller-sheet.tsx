import type { CircleArea } from '@business-travel/domain/alerts';
import type { DevicePosition, TravellerStatus } from '@business-travel/domain/safety';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Card,
  Chip,
  ChipRow,
  IconTile,
  ListCard,
  ListRow,
  radius,
  Sheet,
  Text,
  usePhoneCall,
} from '../../../ui';
import { AreaMap } from '../../alerts';
import { STATUS_TONES, useWhereabouts } from './status-presentation';
import { TravellerActions, type TravellerActionsProps } from './traveller-actions';
import { buildPositionMarkers } from './traveller-markers';

const POSITION_MAP_RADIUS_M = 400;

function PositionMap({
  traveller,
  position: { lat, lng },
}: {
  traveller: TravellerStatus;
  position: DevicePosition;
}): ReactElement {
  const area = useMemo(
    (): CircleArea => ({ type: 'circle', center: { lat, lng }, radiusM: POSITION_MAP_RADIUS_M }),
    [lat, lng],
  );
  return (
    <View style={styles.map}>
      <AreaMap area={area} tone={STATUS_TONES[traveller.status]} markers={buildPositionMarkers(traveller)} />
    </View>
  );
}

function TravellerFacts({ traveller }: { traveller: TravellerStatus }): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { formatLeftToRight } = useFormatter();
  const startCall = usePhoneCall();
  const { itineraryText, positionText } = useWhereabouts(traveller);
  const { position, phoneNumber, email, isLocationOff } = traveller;
  return (
    <ListCard>
      {position && <PositionMap traveller={traveller} position={position} />}
      {position && (
        <ListRow
          leading={<IconTile icon={LocateFixed} tone="textSecondary" />}
          title={positionText}
          subtitle={formatLeftToRight(`${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`)}
        />
      )}
      {itineraryText && (
        <ListRow leading={<IconTile icon={Route} tone="textSecondary" />} title={itineraryText} />
      )}
      {isLocationOff && (
        <ListRow leading={<IconTile icon={MapPinOff} tone="textSecondary" />} title={t('location.off')} />
      )}
      {phoneNumber ? (
        <ListRow
          leading={<IconTile icon={Phone} tone="accent" />}
          title={t('common:actions.call')}
          subtitle={formatLeftToRight(phoneNumber)}
          onPress={() => startCall(phoneNumber)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Mail} tone="textSecondary" />}
          title={email}
          subtitle={t('team.noPhone')}
        />
      )}
    </ListCard>
  );
}

export function TravellerSheet(props: TravellerActionsProps): ReactElement {
  const { t } = useTranslation('safety');
  const { formatAge } = useFormatter();
  const { displayName, status, helpRequest } = props.traveller;
  return (
    <Sheet title={displayName} onClose={props.onClose}>
      <ChipRow>
        <Chip
          icon={helpRequest ? LifeBuoy : undefined}
          tone={STATUS_TONES[status]}
          label={joinDetails(t(`statuses.${status}`), helpRequest && formatAge(helpRequest.repliedAt))}
        />
        {helpRequest?.isAcknowledged && <Chip label={t('actions.acknowledged')} />}
      </ChipRow>
      {helpRequest?.note && (
        <Card>
          <Text variant="value" selectable hasOwnDirection>
            {helpRequest.note}
          </Text>
        </Card>
      )}
      <TravellerFacts traveller={props.traveller} />
      <TravellerActions {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 130,
    overflow: 'hidden',
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
});
