import { TRAVEL_PROFILES } from '@business-travel/routing/graph';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n';
import { Button, ButtonRow, ListCard, radius, Skeleton } from '../../../ui';
import { OriginRow, useTravelTime } from '../../base-map';
import { DirectionsHeading, type DirectionsHeadingProps } from './directions-heading';
import { NextStep } from './next-step';

export const PROFILE_ICONS = { foot: Footprints, car: CarFront };

export function DirectionsPanel({
  onChangeOrigin,
  ...headingProps
}: DirectionsHeadingProps & { onChangeOrigin: () => void }): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const formatTravelTime = useTravelTime();
  const { region, directions, origin } = headingProps;
  const { progressByProfile, error } = directions;
  const steps = progressByProfile?.[directions.profile]?.remainingSteps;
  const isLoading = region.pack
    ? origin && !progressByProfile && !error
    : ['loading', 'preparing'].includes(region.serverState);
  const canRetry = region.pack ? error : region.serverState === 'unreachable';

  return (
    <>
      <DirectionsHeading {...headingProps} />
      {isLoading && <Skeleton height={44} borderRadius={radius.control} />}
      {canRetry && (
        <Button
          label={t('common:actions.retry')}
          onPress={region.pack ? directions.retryRouting : region.retryRequest}
        />
      )}
      {progressByProfile && (
        <ButtonRow>
          {TRAVEL_PROFILES.map((profile) => {
            const progress = progressByProfile[profile];
            return (
              <Button
                key={profile}
                label={joinDetails(
                  t(`profiles.${profile}`),
                  progress && formatTravelTime(progress.remainingDurationS),
                )}
                icon={PROFILE_ICONS[profile]}
                size="compact"
                variant={profile === directions.profile ? 'primary' : 'secondary'}
                onPress={() => directions.selectProfile(profile)}
              />
            );
          })}
        </ButtonRow>
      )}
      {region.pack && (
        <ListCard>
          {steps && <NextStep steps={steps} />}
          <OriginRow origin={origin} onPress={onChangeOrigin} />
        </ListCard>
      )}
    </>
  );
}
