import type { TravelDocument } from '@business-travel/domain/documents';
import type { Trip } from '@business-travel/domain/trips';
import { partition } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { LargeHeader, MainTabButton, QueryView, Screen, spacing, type ListSection } from '../../ui';
import { TripTabScreen } from '../trips';
import { DocumentList } from './document-list';
import { documentLibraryQuery, tripDocumentsQuery } from './queries';

export function DocumentsTabButton(props: SlotProps['mainTab']): ReactElement {
  const { t } = useTranslation('documents');
  return <MainTabButton {...props} routeName="documents" icon={FileText} label={t('title')} />;
}

/** Current and upcoming trips come first, then the documents without a trip, then past trips. */
function DocumentsByTrip({ documents, trips }: { documents: TravelDocument[]; trips: Trip[] }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDateRange } = useFormatter();
  const { today } = useCurrentTime();
  const [pastTrips, otherTrips] = partition(trips, ({ endDate }) => endDate < today);
  const generalDocuments = documents.filter(({ tripId }) => !trips.some(({ id }) => id === tripId));

  function buildSection(trip: Trip): ListSection<TravelDocument> {
    return {
      key: trip.id,
      title: joinDetails(trip.title, formatDateRange(trip)),
      items: documents.filter(({ tripId }) => tripId === trip.id),
    };
  }

  return (
    <DocumentList
      sections={[
        ...otherTrips.map(buildSection),
        { key: 'general', title: t('allTrips'), items: generalDocuments },
        ...pastTrips.map(buildSection).reverse(),
      ]}
    />
  );
}

export function DocumentListScreen(): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <QueryView query={useLocalQuery(documentLibraryQuery)}>
        {(library) => <DocumentsByTrip {...library} />}
      </QueryView>
    </Screen>
  );
}

export function TripDocumentsScreen({ tripId }: { tripId: string }): ReactElement {
  const documentsQuery = useLocalQuery(tripDocumentsQuery, tripId);
  return (
    <TripTabScreen tripId={tripId} tab="documents">
      {({ trip }) => (
        <View style={styles.tabContent}>
          <QueryView query={documentsQuery}>
            {(documents) => <DocumentsByTrip documents={documents} trips={[trip]} />}
          </QueryView>
        </View>
      )}
    </TripTabScreen>
  );
}

const styles = StyleSheet.create({ tabContent: { flex: 1, paddingTop: spacing.sm } });
