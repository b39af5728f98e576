import { parsedImportsTable, type DateOrderOption } from '@business-travel/domain/imports';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateRecord } from '../../database';
import { useFormatter } from '../../i18n';
import { useAccountServices } from '../../services';
import { Button, ButtonRow, useAction } from '../../ui';
import { StatusCard } from './status-card';

export function DateOrderQuestion({
  importId,
  options,
}: {
  importId: string;
  options: DateOrderOption[];
}): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDateRange } = useFormatter();
  const { database } = useAccountServices();
  const choice = useAction(({ segments }: DateOrderOption) =>
    updateRecord(database, parsedImportsTable, importId, { segments }),
  );
  return (
    <StatusCard
      icon={CalendarSearch}
      tone="warning"
      title={t('dateOrder.title')}
      message={t('dateOrder.message')}
    >
      <ButtonRow>
        {options.map((option, index) => (
          <Button
            key={index}
            size="compact"
            variant="tonal"
            label={formatDateRange(option)}
            onPress={() => choice.runAction(option)}
          />
        ))}
      </ButtonRow>
    </StatusCard>
  );
}
