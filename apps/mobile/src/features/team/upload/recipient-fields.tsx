import { MemberDetailsSchema, MemberSchema } from '@business-travel/domain/companies';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import { ChoiceList, PickerField, SearchModal } from '../../../ui';
import { getMemberRowProps } from '../members/member-row';
import { NoMatches } from '../no-matches';
import { RemoteStatus } from '../remote-status';
import { useTeamList, useTeamQuery } from '../team-queries';

/** An empty string means that no member, or no particular trip, is chosen. */
interface Recipient {
  userId: string;
  tripId: string;
}

function MemberPicker({
  onSelect,
  onClose,
}: {
  onSelect: (userId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['companies', 'safety']);
  const [search, setSearch] = useState('');
  const members = useTeamList('company/members', MemberSchema, { search });
  return (
    <SearchModal
      title={t('roles.traveller')}
      searchLabel={t('safety:team.search')}
      query={search}
      items={members.data ?? []}
      getItemKey={({ userId }) => userId}
      getRowProps={getMemberRowProps}
      header={<RemoteStatus queries={[members]} />}
      emptyState={members.data && <NoMatches />}
      onChangeQuery={setSearch}
      onEndReached={members.loadNextPage}
      onSelect={({ userId }) => onSelect(userId)}
      onClose={onClose}
    />
  );
}

interface RecipientFieldsProps {
  value: Recipient;
  error: string | undefined;
  onChange: (value: Recipient) => void;
}

export function RecipientFields({
  value: { userId, tripId },
  error,
  onChange,
}: RecipientFieldsProps): ReactElement {
  const { t } = useTranslation(['documents', 'companies']);
  const { formatDateRange } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const member = useTeamQuery(
    userId ? `company/members/${encodeURIComponent(userId)}` : null,
    MemberDetailsSchema,
  );
  const trips = member.data?.trips ?? [];

  function getTripLabel(id: string): string {
    const trip = trips.find((candidate) => candidate.tripId === id);
    return trip ? joinDetails(trip.destinationCity, formatDateRange(trip)) : t('allTrips');
  }

  return (
    <>
      <PickerField
        icon={User}
        label={t('companies:roles.traveller')}
        value={member.data?.displayName ?? null}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {userId !== '' && <RemoteStatus queries={[member]} />}
      {trips.length > 0 && (
        <ChoiceList
          values={['', ...trips.map((trip) => trip.tripId)]}
          selectedValue={tripId}
          getLabel={getTripLabel}
          onSelect={(id) => onChange({ userId, tripId: id })}
        />
      )}
      {isPickerOpen && (
        <MemberPicker
          onSelect={(id) => onChange({ userId: id, tripId: '' })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
