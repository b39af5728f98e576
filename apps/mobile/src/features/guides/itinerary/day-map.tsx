import { toLngLat, type LngLat } from '@business-travel/domain/base-map';
import type { ItineraryStop } from '@business-travel/domain/guides';
import type { Coordinates } from '@business-travel/domain/places';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { useAccountServices, type AccountServices } from '../../../services';
import { createThemedStyles, radius, Text } from '../../../ui';
import { useRouteLine } from '../../base-map';
import { findOfflineRoute, useMapStorage } from '../../offline-maps';
import { GuideMap } from '../guide-map';

/** Follows the streets if the phone has their graph, and otherwise joins `points` with straight lines. */
async function findWalkingLine(
  account: AccountServices,
  points: Coordinates[],
): Promise<{ line: LngLat[]; isApproximate: boolean }> {
  const line: LngLat[] = [];
  for (const [index, from] of points.entries()) {
    const to = points[index + 1];
    if (!to) break;
    const route = await findOfflineRoute(account, { from, to, profile: 'foot' });
    if (!route) return { line: points.map(toLngLat), isApproximate: true };
    line.push(...route.line);
  }
  return { line, isApproximate: false };
}

export function StopNumber({ index }: { index: number }): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="captionStrong" color="surface" allowFontScaling={false}>
        {formatNumber(index + 1)}
      </Text>
    </View>
  );
}

export function DayMap({ stops }: { stops: ItineraryStop[] }): ReactElement {
  const account = useAccountServices();
  const points = stops.map(({ place: { lat, lng } }) => ({ lat, lng }));
  const { data: route } = useQuery({
    queryKey: ['itinerary-line', points, useMapStorage().data],
    queryFn: () => findWalkingLine(account, points),
    enabled: points.length > 1,
  });
  const markers = useMemo(
    () =>
      stops.map(({ place }, index) => ({
        id: place.id,
        coordinates: place,
        view: <StopNumber index={index} />,
      })),
    [stops],
  );
  return <GuideMap markers={markers} line={useRouteLine(route)} height={168} />;
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
