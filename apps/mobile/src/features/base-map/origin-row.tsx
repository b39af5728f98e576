import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../ui';
import type { MapSearchItem } from './map-search-modal';

export function OriginRow({
  origin,
  onPress,
}: {
  origin: MapSearchItem | null;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <ListRow
      leading={<IconTile icon={origin?.icon ?? CircleDot} tone={origin?.tone ?? 'accent'} />}
      title={origin?.title ?? t('start.choose')}
      subtitle={origin && t('start.change')}
      onPress={onPress}
    />
  );
}
