import { ActiveTravellerSchema, type ActiveTraveller } from '@business-travel/domain/safety';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Avatar, EmptyState, Halo, ListRow, SearchField, SectionList } from '../../../ui';
import { NoMatches } from '../no-matches';
import { RemoteStatus } from '../remote-status';
import { useTeamList } from '../team-queries';

export function TravellersTab(): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { formatCountry, formatDateRange } = useFormatter();
  const [search, setSearch] = useState('');
  const travellers = useTeamList('company/travellers', ActiveTravellerSchema, { search });
  const travellersByCity = groupBy(travellers.data ?? [], ({ cityName, countryCode }): string =>
    t('common:cityAndCountry', { city: cityName, country: formatCountry(countryCode) }),
  );
  const emptyState = search ? (
    <NoMatches />
  ) : (
    <EmptyState
      picture={<Halo icon={Luggage} />}
      title={t('team.nobody.title')}
      message={t('team.nobody.message')}
    />
  );

  function renderTraveller(traveller: ActiveTraveller): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={traveller.displayName} />}
        title={traveller.displayName}
        subtitle={formatDateRange(traveller)}
        onPress={() => router.push(`/members/${traveller.userId}`)}
      />
    );
  }

  return (
    <SectionList
      header={
        <>
          <SearchField label={t('team.search')} query={search} onChangeQuery={setSearch} />
          <RemoteStatus queries={[travellers]} />
        </>
      }
      sections={Object.entries(travellersByCity).map(([title, items]) => ({ key: title, title, items }))}
      getItemKey={({ userId }) => userId}
      renderItem={renderTraveller}
      onRefresh={travellers.refetch}
      onEndReached={travellers.loadNextPage}
      footer={travellers.data?.length === 0 && emptyState}
    />
  );
}
