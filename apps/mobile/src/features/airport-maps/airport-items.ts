import {
  listAirportPlaces,
  type AirportMap,
  type AirportPlace,
  type AirportPlaceKind,
} from '@business-travel/domain/maps';
import { findTerminal } from '@business-travel/routing/airport-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import type { MapSearchItem } from '../base-map';

export type AirportItem = AirportPlace & MapSearchItem;

export const KIND_STYLES: Record<AirportPlaceKind, Pick<MapSearchItem, 'icon' | 'tone'>> = {
  gate: { icon: Plane, tone: 'accent' },
  security: { icon: ScanLine, tone: 'accent' },
  lounge: { icon: Armchair, tone: 'hotel' },
  food: { icon: Coffee, tone: 'meeting' },
  toilets: { icon: Toilet, tone: 'textSecondary' },
  baggage: { icon: Luggage, tone: 'warning' },
  exit: { icon: DoorOpen, tone: 'success' },
  station: { icon: TrainFront, tone: 'ground' },
};

/** The places of `airportMap` with their text in the user's language. */
export function useAirportItems(airportMap: AirportMap): AirportItem[] {
  const { t } = useTranslation(['maps', 'common']);
  const { formatLeftToRight } = useFormatter();
  return useMemo(
    () =>
      listAirportPlaces(airportMap).map((place, index) => {
        const { kind, name, levels } = place;
        const title =
          kind === 'gate'
            ? t('common:gate', { gate: formatLeftToRight(name ?? '') })
            : (name ?? t(`airport.kinds.${kind}`));
        const subtitle = joinDetails(
          kind !== 'gate' && name && t(`airport.kinds.${kind}`),
          levels.length === 1 && t('airport.level', { level: formatLeftToRight(String(levels[0])) }),
        );
        return { ...place, key: String(index), title, subtitle, ...KIND_STYLES[kind] };
      }),
    [airportMap, t, formatLeftToRight],
  );
}

/** Finding the terminal is too slow to do for every place at once. */
export function addTerminalName({ terminals }: AirportMap, item: AirportItem): AirportItem {
  return { ...item, subtitle: joinDetails(findTerminal(terminals, item)?.properties.name, item.subtitle) };
}
