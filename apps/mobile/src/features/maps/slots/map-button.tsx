import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotProps } from '../../../services';
import { Button } from '../../../ui';

export function MapButton({ plan }: SlotProps['tripFooterButton']): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Button
      label={t('map')}
      icon={MapIcon}
      variant="secondary"
      onPress={() => router.push({ pathname: '/map', params: { tripId: plan.trip.id } })}
    />
  );
}
