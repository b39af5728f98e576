import {
  InvitationSchema,
  MemberSchema,
  type Invitation,
  type Member,
} from '@business-travel/domain/companies';
import { matchesSearchQuery } from '@business-travel/domain/text';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ListRow, SearchField, SectionList } from '../../../ui';
import { NoMatches } from '../no-matches';
import { RemoteStatus } from '../remote-status';
import { useRefreshTeam, useTeamList, useTeamQuery } from '../team-queries';
import { CompanyActions, InvitationRow } from './company-actions';
import { getMemberRowProps } from './member-row';

export function CompanyTab(): ReactElement {
  const { t } = useTranslation(['companies', 'safety']);
  const refreshTeam = useRefreshTeam();
  const [search, setSearch] = useState('');
  const members = useTeamList('company/members', MemberSchema, { search });
  const invitations = useTeamQuery('company/invitations', v.array(InvitationSchema));
  const matchingInvitations =
    invitations.data?.filter(({ email }) => matchesSearchQuery(email, search)) ?? [];
  const [managers, travellers] = partition(members.data ?? [], ({ isManager }) => isManager);
  return (
    <SectionList<Member | Invitation>
      header={
        <>
          <SearchField label={t('safety:team.search')} query={search} onChangeQuery={setSearch} />
          {search === '' && <CompanyActions />}
          <RemoteStatus queries={[members, invitations]} />
        </>
      }
      sections={[
        { key: 'invited', title: t('sections.invited'), items: matchingInvitations },
        { key: 'managers', title: t('sections.managers'), items: managers },
        { key: 'travellers', title: t('sections.travellers'), items: travellers },
      ]}
      getItemKey={({ email }) => email}
      renderItem={(item) =>
        'id' in item ? (
          <InvitationRow invitation={item} />
        ) : (
          <ListRow {...getMemberRowProps(item)} onPress={() => router.push(`/members/${item.userId}`)} />
        )
      }
      onRefresh={refreshTeam}
      onEndReached={members.loadNextPage}
      footer={members.data?.length === 0 && matchingInvitations.length === 0 && <NoMatches />}
    />
  );
}
