import type { Segment } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../services';
import { StatTile, Text } from '../../../ui';
import { attachmentsQuery } from '../../attachments';

const UNKNOWN_SEAT = '––';

/** Opens the boarding pass, or the screen that adds one. */
export function SeatTile({ segment: { id, seat } }: { segment: Segment }): ReactElement {
  const { t } = useTranslation(['flights', 'trips']);
  const hasPass = Boolean(useLocalQuery(attachmentsQuery, id).data?.length);

  return (
    <StatTile
      icon={hasPass ? QrCode : Armchair}
      label={t('trips:fields.seat')}
      value={seat ?? UNKNOWN_SEAT}
      valueColor={seat === null ? 'textSecondary' : 'text'}
      detail={
        <Text variant="captionStrong" color="accent">
          {t(hasPass ? 'pass.title' : 'pass.add')}
        </Text>
      }
      onPress={() => router.push(`/boarding-pass?segmentId=${id}`)}
    />
  );
}
