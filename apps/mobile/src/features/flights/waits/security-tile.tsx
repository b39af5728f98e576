import type { Flight } from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import { isWaitStale, selectWait } from '@business-travel/domain/waits';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useCurrentTime, useLocalQuery } from '../../../services';
import { StatTile } from '../../../ui';
import { waitsQuery } from '../queries';
import { useWaitDescription } from './use-wait-description';
import { WaitsSheet } from './waits-sheet';

const UNKNOWN_WAIT = '––';

export function SecurityTile({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDuration } = useFormatter();
  const { now } = useCurrentTime();
  const describeWait = useWaitDescription();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const record = useLocalQuery(waitsQuery, flight.segment).data ?? null;
  const wait = selectWait(record?.waits ?? [], flight.departure.terminal, now);
  return (
    <>
      <StatTile
        icon={ScanLine}
        label={t('waits.security')}
        value={wait ? formatDuration(wait.minutes * MINUTE_MS) : UNKNOWN_WAIT}
        valueColor={wait && !isWaitStale(wait, now) ? 'text' : 'textSecondary'}
        detail={wait ? describeWait(wait) : t('waits.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WaitsSheet segment={flight.segment} record={record} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
