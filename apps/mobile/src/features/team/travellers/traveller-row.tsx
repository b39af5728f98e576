import type { TravellerStatus } from '@business-travel/domain/safety';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n';
import { Avatar, IconButton, ListRow, Text, usePhoneCall } from '../../../ui';
import { isUnanswered, STATUS_TONES, useWhereabouts } from './status-presentation';

export function TravellerRow({
  traveller,
  onPress,
}: {
  traveller: TravellerStatus;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const startCall = usePhoneCall();
  const { itineraryText, positionText } = useWhereabouts(traveller);
  const { displayName, status, phoneNumber, helpRequest, isLocationOff } = traveller;
  const tone = STATUS_TONES[status];
  const showsCallButton = phoneNumber !== null && (status === 'help' || isUnanswered(traveller));
  const whereabouts = positionText ?? joinDetails(itineraryText, isLocationOff && t('location.off'));
  return (
    <ListRow
      leading={<Avatar name={displayName} tone={tone} />}
      title={displayName}
      subtitle={
        <>
          <Text variant="captionStrong" color={tone}>
            {joinDetails(t(`statuses.${status}`), helpRequest?.isAcknowledged && t('actions.acknowledged'))}
          </Text>
          {whereabouts && `\n${whereabouts}`}
        </>
      }
      action={
        showsCallButton && (
          <IconButton
            icon={Phone}
            variant={status === 'help' ? 'primary' : 'plain'}
            accessibilityLabel={joinDetails(t('common:actions.call'), displayName)}
            onPress={() => startCall(phoneNumber)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
