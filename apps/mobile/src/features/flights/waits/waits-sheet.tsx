import { MINUTE_MS } from '@business-travel/domain/time';
import type { Segment } from '@business-travel/domain/trips';
import { canReportWait, isWaitStale, type AirportWaitsRecord } from '@business-travel/domain/waits';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import { useAccountServices, useCurrentTime } from '../../../services';
import {
  Banner,
  Button,
  ChipRow,
  ChoiceChip,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
  Text,
  useAction,
} from '../../../ui';
import { useWaitDescription } from './use-wait-description';

const REPORT_OPTIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90];

interface WaitsSheetProps {
  segment: Segment;
  record: AirportWaitsRecord | null;
  onClose: () => void;
}

function WaitReportForm({ segmentId }: { segmentId: string }): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDuration } = useFormatter();
  const { api, syncEngine } = useAccountServices();
  const [minutes, setMinutes] = useState<number | null>(null);
  const [isReported, setIsReported] = useState(false);

  const reportWait = useAction(async () => {
    await api.sendRequest('wait-report', { method: 'put', json: { segmentId, minutes } });
    setIsReported(true);
    await syncEngine.requestSync();
  });

  if (isReported) return <Banner icon={Check} tone="success" title={t('waits.thanks')} />;
  return (
    <>
      <SectionHeader title={t('waits.question')} />
      <ChipRow>
        {REPORT_OPTIONS_MIN.map((option) => (
          <ChoiceChip
            key={option}
            label={formatDuration(option * MINUTE_MS)}
            isSelected={option === minutes}
            onPress={() => setMinutes(option)}
          />
        ))}
      </ChipRow>
      {minutes !== null && (
        <Button label={t('waits.report')} state={reportWait.state} onPress={reportWait.runAction} />
      )}
    </>
  );
}

export function WaitsSheet({ segment, record, onClose }: WaitsSheetProps): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDuration } = useFormatter();
  const { now } = useCurrentTime();
  const describeWait = useWaitDescription();
  const waits = record?.waits ?? [];
  return (
    <Sheet title={joinDetails(t('waits.security'), segment.depAirport)} onClose={onClose}>
      {record?.isUnavailable && <Banner icon={CloudOff} title={t('unavailable.title')} />}
      <ListCard>
        {waits.length === 0 && (
          <ListRow leading={<IconTile icon={ScanLine} tone="textSecondary" />} title={t('waits.none')} />
        )}
        {waits.map((wait, index) => (
          <ListRow
            key={index}
            title={wait.checkpoint ?? t('waits.wholeAirport')}
            subtitle={describeWait(wait)}
            trailing={
              <Text variant="title" color={isWaitStale(wait, now) ? 'textSecondary' : 'text'} isTabular>
                {formatDuration(wait.minutes * MINUTE_MS)}
              </Text>
            }
          />
        ))}
      </ListCard>
      {canReportWait(segment.startAt, now) && <WaitReportForm segmentId={segment.id} />}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('waits.reportHint')}
      </Text>
    </Sheet>
  );
}
