import {
  IncidentDetailsSchema,
  TravellerStatusSchema,
  type IncidentDetails,
  type SafetyStatus,
} from '@business-travel/domain/safety';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Halo,
  Header,
  IconButton,
  Screen,
  SearchField,
  SectionList,
  useAndroidBackButton,
} from '../../../ui';
import { NoMatches } from '../no-matches';
import { RemoteScreen } from '../remote-screen';
import { RemoteStatus } from '../remote-status';
import { useRefreshTeam, useTeamList, useTeamQuery, type RemoteQuery } from '../team-queries';
import { TravellerRow } from '../travellers/traveller-row';
import { TravellerSheet } from '../travellers/traveller-sheet';
import { AskAgainFooter, IncidentHeading, IncidentMessage } from './incident-heading';
import { IncidentMap } from './incident-map';
import { IncidentMenu } from './incident-menu';
import { StatusTiles } from './status-tiles';

function NoRecipients({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation('safety');
  if (isFiltered) return <NoMatches />;
  return (
    <EmptyState
      picture={<Halo icon={ShieldCheck} />}
      title={t('incident.nobody')}
      message={t('incident.laterArrivals')}
    />
  );
}

function IncidentConsole({
  incident,
  query,
}: {
  incident: IncidentDetails;
  query: RemoteQuery<unknown>;
}): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const refreshTeam = useRefreshTeam();
  /** Null while the search field is hidden. The map makes way for it and the keyboard. */
  const [search, setSearch] = useState<string | null>(null);
  useAndroidBackButton(search !== null, () => setSearch(null));
  const [status, setStatus] = useState<SafetyStatus>();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const recipients = useTeamList(
    `incidents/${incident.id}/recipients`,
    TravellerStatusSchema,
    search === null ? { status } : { search },
  );
  const travellers = recipients.data ?? [];
  const selectedTraveller = travellers.find(({ userId }) => userId === selectedUserId);

  const mapActions = (
    <>
      <IconButton icon={Search} accessibilityLabel={t('team.search')} onPress={() => setSearch('')} />
      <IncidentMenu incident={incident} />
    </>
  );
  return (
    <Screen>
      {search === null ? (
        <IncidentMap incident={incident} travellers={travellers} onSelectTraveller={setSelectedUserId}>
          <Header actions={mapActions} />
        </IncidentMap>
      ) : (
        <Header title={incident.title} navigation="close" onNavigate={() => setSearch(null)} />
      )}
      <SectionList
        header={
          <>
            {search === null ? (
              <IncidentHeading incident={incident} />
            ) : (
              <SearchField label={t('team.search')} query={search} onChangeQuery={setSearch} autoFocus />
            )}
            {search === null && (
              <StatusTiles incident={incident} selectedStatus={status} onSelect={setStatus} />
            )}
            <RemoteStatus queries={[recipients, query]} />
          </>
        }
        sections={[{ key: 'recipients', items: travellers }]}
        getItemKey={({ userId }) => userId}
        renderItem={(traveller) => (
          <TravellerRow traveller={traveller} onPress={() => setSelectedUserId(traveller.userId)} />
        )}
        onRefresh={refreshTeam}
        onEndReached={recipients.loadNextPage}
        footer={
          <>
            {recipients.data?.length === 0 && <NoRecipients isFiltered={Boolean(search ?? status)} />}
            {search === null && <IncidentMessage incident={incident} />}
          </>
        }
      />
      {search === null && <AskAgainFooter incident={incident} />}
      {selectedTraveller && (
        <TravellerSheet
          traveller={selectedTraveller}
          openIncidentId={incident.isOpen ? incident.id : null}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Screen>
  );
}

export function IncidentScreen({ incidentId }: { incidentId: string }): ReactElement {
  const query = useTeamQuery(`incidents/${encodeURIComponent(incidentId)}`, IncidentDetailsSchema);
  return (
    <RemoteScreen query={query}>
      {(incident) => <IncidentConsole incident={incident} query={query} />}
    </RemoteScreen>
  );
}
