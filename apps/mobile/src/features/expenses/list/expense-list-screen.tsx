import type { Trip } from '@business-travel/domain/trips';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { useAccountServices, useLocalQuery } from '../../../services';
import {
  Button,
  ButtonRow,
  EmptyState,
  Footer,
  Halo,
  ListSkeleton,
  QueryView,
  ScrollContent,
  SectionList,
  spacing,
} from '../../../ui';
import { OfflineBanner } from '../../sync-status';
import { TripTabScreen } from '../../trips';
import { ExportButton } from '../export/export-button';
import { tripExpensesQuery, type TripExpenses } from '../queries';
import { BookingOffers } from './booking-offers';
import { ExpenseRow, getRowStatus } from './expense-row';
import { TotalsCard } from './totals-card';

function ExpenseListEmptyState({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation('expenses');
  return (
    <ScrollContent>
      <OfflineBanner />
      <BookingOffers tripId={tripId} />
      <EmptyState
        picture={<Halo icon={ReceiptText} />}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </ScrollContent>
  );
}

function ExpenseList({ trip, tripExpenses }: { trip: Trip; tripExpenses: TripExpenses }): ReactElement {
  const { syncEngine } = useAccountServices();
  const { formatDate } = useFormatter();
  const { lines, totals, homeCurrency } = tripExpenses;
  if (lines.length === 0) return <ExpenseListEmptyState tripId={trip.id} />;

  const linesByDate = groupBy([...lines].reverse(), ({ expense }) => expense.date);
  return (
    <SectionList
      sections={Object.entries(linesByDate).map(([date, items]) => ({
        key: date,
        title: formatDate(date),
        items,
      }))}
      getItemKey={({ expense }) => expense.id}
      renderItem={(line) => (
        <ExpenseRow
          line={line}
          status={getRowStatus(line.expense.id, tripExpenses)}
          homeCurrency={homeCurrency}
        />
      )}
      header={
        <>
          <OfflineBanner />
          <TotalsCard totals={totals} homeCurrency={homeCurrency} />
          <BookingOffers tripId={trip.id} />
        </>
      }
      onRefresh={() => syncEngine.requestSync()}
    />
  );
}

export function ExpenseListScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation('expenses');
  const query = useLocalQuery(tripExpensesQuery, tripId);
  return (
    <TripTabScreen
      tripId={tripId}
      tab="expenses"
      renderHeaderActions={({ trip }) =>
        query.data && query.data.lines.length > 0 && <ExportButton trip={trip} tripExpenses={query.data} />
      }
    >
      {({ trip }) => (
        <>
          <View style={styles.content}>
            <QueryView query={query} skeleton={<ListSkeleton cardHeight={160} />}>
              {(tripExpenses) => <ExpenseList trip={trip} tripExpenses={tripExpenses} />}
            </QueryView>
          </View>
          <Footer>
            <ButtonRow>
              <Button
                variant="secondary"
                icon={Camera}
                label={t('receipt')}
                onPress={() => router.push(`/add-expense?tripId=${tripId}&firstField=receipt`)}
              />
              <Button
                icon={Plus}
                label={t('addExpense')}
                onPress={() => router.push(`/add-expense?tripId=${tripId}`)}
              />
            </ButtonRow>
          </Footer>
        </>
      )}
    </TripTabScreen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: spacing.sm } });
