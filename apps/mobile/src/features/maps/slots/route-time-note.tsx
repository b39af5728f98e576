import { findEventJourney } from '@business-travel/domain/maps';
import type { TravelProfile } from '@business-travel/routing/graph';
import type { Journey } from '@business-travel/routing/router';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountServices, type AccountServices, type SlotProps } from '../../../services';
import { Icon, MIN_TARGET_SIZE, spacing, Text, Touchable } from '../../../ui';
import { useTravelTime } from '../../base-map';
import { findOfflineRoute, selectProfile, useMapStorage } from '../../offline-maps';
import { PROFILE_ICONS } from '../directions/directions-panel';
import { openDirections } from '../navigation';

async function findTravelTime(
  account: AccountServices,
  ends: Omit<Journey, 'profile'>,
): Promise<{ profile: TravelProfile; durationS: number } | null> {
  const routes = {
    foot: await findOfflineRoute(account, { ...ends, profile: 'foot' }),
    car: await findOfflineRoute(account, { ...ends, profile: 'car' }),
  };
  const profile = selectProfile(routes);
  const route = routes[profile];
  return route && { profile, durationS: route.durationS };
}

/** The time from the traveller's previous place, when the phone has the region's graphs. */
export function RouteTimeNote({ plan, event }: SlotProps['timelineEventNote']): ReactNode {
  const { t } = useTranslation('maps');
  const account = useAccountServices();
  const formatTravelTime = useTravelTime();
  const storage = useMapStorage().data;
  const hasGraphs = Boolean(storage?.cachedRegion ?? storage?.areas.length);
  const journey = useMemo(
    () => (hasGraphs ? findEventJourney(plan.segments, event) : null),
    [hasGraphs, plan, event],
  );
  const { data: travelTime } = useQuery({
    queryKey: ['map-travel-time', journey, storage],
    queryFn: journey ? () => findTravelTime(account, journey) : skipToken,
    gcTime: 0,
  });
  if (!journey || !travelTime) return null;
  return (
    <Touchable style={styles.note} onPress={() => openDirections(plan.trip.id, journey.to, journey.from)}>
      <View style={styles.icon}>
        <Icon icon={PROFILE_ICONS[travelTime.profile]} color="accent" size={16} />
      </View>
      <Text variant="caption" color="accent" numberOfLines={2}>
        {t(`travelTime.${travelTime.profile}`, {
          duration: formatTravelTime(travelTime.durationS),
          name: journey.from.name,
        })}
      </Text>
    </Touchable>
  );
}

/** The icon lines up with the time of the timeline row above. */
const styles = StyleSheet.create({
  note: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  icon: { width: 44, alignItems: 'center' },
});
