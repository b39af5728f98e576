import { journalEntriesTable } from '@business-travel/domain/journal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useLocalQuery, type SlotProps } from '../../services';
import { RejectedTripRecord } from '../trips';
import { getEntryFormHref } from './navigation';
import { entryQuery } from './queries';

export function RejectedJournalEntry({ rejection }: SlotProps['rejectedRecord']): ReactNode {
  const { t } = useTranslation('journal');
  const { formatDate } = useFormatter();
  const entry = useLocalQuery(entryQuery, rejection.id).data?.entry;
  if (!entry) return null;
  return (
    <RejectedTripRecord
      rejection={rejection}
      table={journalEntriesTable}
      title={joinDetails(t('entry'), formatDate(entry.date), entry.placeName)}
      editHref={getEntryFormHref({ tripId: entry.tripId, entryId: entry.id })}
    />
  );
}
