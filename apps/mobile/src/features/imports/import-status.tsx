import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_NESTING_DEPTH,
  MAX_IMPORT_PDF_PAGE_COUNT,
  MAX_IMPORT_SEGMENT_COUNT,
  parsedImportsTable,
  type ImportFailureReason,
  type ParsedImport,
} from '@business-travel/domain/imports';
import { SECOND_MS } from '@business-travel/domain/time';
import { router } from 'expo-router';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateRecord } from '../../database';
import { useFormatter } from '../../i18n';
import { useAccountServices, useSyncStatus } from '../../services';
import { Button, ButtonRow, useAction } from '../../ui';
import { TripPicker } from '../trips';
import { deleteImport } from './import-files';
import { StatusCard } from './status-card';
import { allowAddressWrap } from './wrap-address';

const RESULT_POLL_INTERVAL_MS = 1.5 * SECOND_MS;

export function PendingImport({ parsedImport }: { parsedImport: ParsedImport }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const account = useAccountServices();
  const isQueued = useSyncStatus().failure !== null;
  const cancellation = useAction(() => deleteImport(account, parsedImport.id));

  useEffect(() => {
    if (isQueued) return;
    const timer = setInterval(() => void account.syncEngine.requestSync(), RESULT_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [account, isQueued]);

  const state = isQueued ? 'queued' : 'pending';
  return (
    <StatusCard
      icon={isQueued ? WifiOff : ScanText}
      tone="accent"
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    >
      <Button
        size="compact"
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={cancellation.runAction}
      />
    </StatusCard>
  );
}

interface FailedImportProps {
  parsedImport: ParsedImport;
  reason: ImportFailureReason;
  hasTrips: boolean;
}

export function FailedImport({ parsedImport, reason, hasTrips }: FailedImportProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatFileSize } = useFormatter();
  const { database, session } = useAccountServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dismissal = useAction(() =>
    updateRecord(database, parsedImportsTable, parsedImport.id, { state: 'reviewed' }),
  );
  const isHeld = reason === 'unknown_sender' || reason === 'unverified_sender';
  const message = t(`failed.reasons.${reason}`, {
    email: allowAddressWrap(session.email),
    size: formatFileSize(MAX_IMPORT_BYTES),
    pages: MAX_IMPORT_PDF_PAGE_COUNT,
    depth: MAX_IMPORT_NESTING_DEPTH,
    bookings: MAX_IMPORT_SEGMENT_COUNT,
  });
  return (
    <StatusCard
      icon={isHeld ? ShieldAlert : MailQuestionMark}
      tone="warning"
      title={t(isHeld ? 'failed.held' : 'failed.title')}
      message={message}
    >
      <ButtonRow>
        {parsedImport.state === 'failed' && (
          <Button
            size="compact"
            variant="secondary"
            label={t('failed.dismiss')}
            onPress={dismissal.runAction}
          />
        )}
        <Button
          size="compact"
          variant="tonal"
          label={t('failed.addManually')}
          onPress={() => (hasTrips ? setIsPickerOpen(true) : router.push('/add-trip'))}
        />
      </ButtonRow>
      {isPickerOpen && (
        <TripPicker
          title={t('review.chooseTrip')}
          onSelect={({ id }) => router.push(`/add-segment?tripId=${id}`)}
          onSelectNewTrip={() => router.push('/add-trip')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StatusCard>
  );
}
