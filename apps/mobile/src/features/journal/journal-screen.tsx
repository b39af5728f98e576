import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { useAccountServices, useLocalQuery } from '../../services';
import {
  Button,
  ButtonRow,
  EmptyState,
  Footer,
  Halo,
  ListSkeleton,
  QueryView,
  ScrollContent,
  spacing,
  VirtualList,
} from '../../ui';
import { PhotoViewer } from '../attachments';
import { OfflineBanner } from '../sync-status';
import { TripTabScreen } from '../trips';
import { DraftBanners } from './draft-banners';
import { EntryCard, type EntryPhoto } from './entry-card';
import { EntryMenu } from './entry-menu';
import { getEntryFormHref } from './navigation';
import { journalQuery, type EntryWithPhotos } from './queries';

function EntryList({ tripId, items }: { tripId: string; items: EntryWithPhotos[] }): ReactElement {
  const { t } = useTranslation('journal');
  const { syncEngine } = useAccountServices();
  const { formatDate } = useFormatter();
  // The list unmounts the cards that scroll away, so they hold no state.
  const [menuItem, setMenuItem] = useState<EntryWithPhotos | null>(null);
  const [viewedPhoto, setViewedPhoto] = useState<EntryPhoto | null>(null);
  const formatTitle = ({ entry }: EntryWithPhotos): string =>
    joinDetails(entry.placeName, formatDate(entry.date));
  const banners = (
    <>
      <OfflineBanner />
      <DraftBanners tripId={tripId} />
    </>
  );

  if (items.length === 0) {
    return (
      <ScrollContent>
        {banners}
        <EmptyState
          picture={<Halo icon={BookOpen} />}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <VirtualList
        items={items}
        getItemKey={({ entry }) => entry.id}
        renderItem={(item) => <EntryCard item={item} onOpenMenu={setMenuItem} onOpenPhoto={setViewedPhoto} />}
        header={banners}
        onRefresh={syncEngine.requestSync}
      />
      {menuItem && (
        <EntryMenu {...menuItem} title={formatTitle(menuItem)} onClose={() => setMenuItem(null)} />
      )}
      {viewedPhoto && (
        <PhotoViewer
          title={formatTitle(viewedPhoto.item)}
          files={viewedPhoto.item.photos}
          initialIndex={viewedPhoto.index}
          onClose={() => setViewedPhoto(null)}
        />
      )}
    </>
  );
}

export function JournalScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation(['journal', 'postcards']);
  const query = useLocalQuery(journalQuery, tripId);
  return (
    <TripTabScreen tripId={tripId} tab="journal">
      {() => (
        <>
          <View style={styles.content}>
            <QueryView query={query} skeleton={<ListSkeleton cardHeight={240} />}>
              {(items) => <EntryList tripId={tripId} items={items} />}
            </QueryView>
          </View>
          <Footer>
            <ButtonRow>
              <Button
                variant="secondary"
                icon={Stamp}
                label={t('postcards:title')}
                onPress={() => router.push(`/postcard?tripId=${tripId}`)}
              />
              <Button
                icon={Plus}
                label={t('newEntry')}
                onPress={() => router.push(getEntryFormHref({ tripId, entryId: null }))}
              />
            </ButtonRow>
          </Footer>
        </>
      )}
    </TripTabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.sm },
});
