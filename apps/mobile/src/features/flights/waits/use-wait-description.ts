import { isWaitStale, type AirportWait } from '@business-travel/domain/waits';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import { useCurrentTime } from '../../../services';

/** Returns a function that gives the kind and age of a wait: "Measured 4 minutes ago". */
export function useWaitDescription(): (wait: AirportWait) => string {
  const { t } = useTranslation('flights');
  const { formatAge } = useFormatter();
  const { now } = useCurrentTime();
  return (wait) =>
    joinDetails(
      isWaitStale(wait, now) && t('waits.stale'),
      t(`waits.kinds.${wait.kind}`, { age: formatAge(wait.measuredAt) }),
    );
}
