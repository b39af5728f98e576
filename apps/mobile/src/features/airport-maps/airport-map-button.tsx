import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotProps } from '../../services';
import { Button } from '../../ui';

export function AirportMapButton({ segment }: SlotProps['flightFooterButton']): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Button
      label={t('airport.title')}
      icon={MapIcon}
      variant="secondary"
      onPress={() => router.push({ pathname: '/airport-map', params: { segmentId: segment.id } })}
    />
  );
}
