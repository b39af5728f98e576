import type { Trip } from '@business-travel/domain/trips';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormatter, useLocale } from '../../../i18n';
import { useAccountServices, useCurrentUser } from '../../../services';
import { MenuButton, MenuItem, MIN_TARGET_SIZE, useAction } from '../../../ui';
import type { TripExpenses } from '../queries';
import type { Report } from './report-html';
import { shareCsv, sharePdf } from './share-report';

export function ExportButton({
  trip,
  tripExpenses,
}: {
  trip: Trip;
  tripExpenses: TripExpenses;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const account = useAccountServices();
  const formatter = useFormatter();
  const locale = useLocale();
  const { displayName } = useCurrentUser().profile;

  const report: Report = { ...tripExpenses, trip, travellerName: displayName, locale, formatter, t };
  const exportCsv = useAction(() => shareCsv(account, report));
  const exportPdf = useAction(() => sharePdf(account, report));

  if (exportPdf.state === 'busy')
    return <ActivityIndicator accessible accessibilityLabel={t('export.pdf')} style={styles.indicator} />;
  return (
    <MenuButton icon={Share} title={t('export.title')} accessibilityLabel={t('export.title')}>
      <MenuItem
        icon={FileText}
        label={t('export.pdf')}
        description={t('export.pdfDescription')}
        onPress={exportPdf.runAction}
      />
      <MenuItem
        icon={FileSpreadsheet}
        tone="success"
        label={t('export.csv')}
        description={t('export.csvDescription')}
        onPress={exportCsv.runAction}
      />
    </MenuButton>
  );
}

const styles = StyleSheet.create({ indicator: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
