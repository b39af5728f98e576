import type { TravellerStatus } from '@business-travel/domain/safety';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../i18n';
import { Avatar, IconButton, ListRow, MIN_TARGET_SIZE, spacing, Text, usePhoneCall } from '../../../ui';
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
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          leading={<Avatar name={displayName} tone={tone} />}
          title={displayName}
          subtitle={
            <>
              <Text variant="captionStrong" color={tone}>
                {joinDetails(
                  t(`statuses.${status}`),
                  helpRequest?.isAcknowledged && t('actions.acknowledged'),
                )}
              </Text>
              {whereabouts && `\n${whereabouts}`}
            </>
          }
          trailing={showsCallButton ? null : undefined}
          onPress={onPress}
        />
      </View>
      {showsCallButton && (
        <View style={styles.callButton}>
          <IconButton
            icon={Phone}
            variant={status === 'help' ? 'primary' : 'plain'}
            accessibilityLabel={joinDetails(t('common:actions.call'), displayName)}
            onPress={() => startCall(phoneNumber)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  callButton: { width: MIN_TARGET_SIZE + spacing.md },
});
