import { MemberDetailsSchema, type MemberDetails } from '@business-travel/domain/companies';
import { TravelDocumentSchema } from '@business-travel/domain/documents';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Luggage from 'lucide-react-native/icons/luggage';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Avatar,
  Button,
  Footer,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  usePhoneCall,
} from '../../../ui';
import { RemoteScreen } from '../remote-screen';
import { RemoteStatus } from '../remote-status';
import { useTeamQuery } from '../team-queries';
import { MemberDocumentRow } from './member-document-row';
import { MemberMenu } from './member-menu';

function MemberProfile({ member }: { member: MemberDetails }): ReactElement {
  const { t } = useTranslation(['companies', 'documents', 'trips', 'common']);
  const { formatCountry, formatDateRange, formatLeftToRight } = useFormatter();
  const startCall = usePhoneCall();
  const { userId, displayName, email, phoneNumber, isManager, trips } = member;
  const documents = useTeamQuery(`company/members/${userId}/documents`, v.array(TravelDocumentSchema));
  return (
    <Screen>
      <Header
        title={t(isManager ? 'roles.manager' : 'roles.traveller')}
        actions={<MemberMenu member={member} />}
      />
      <ScrollContent>
        <ListCard>
          <ListRow leading={<Avatar name={displayName} />} title={displayName} subtitle={email} />
          {phoneNumber && (
            <ListRow
              leading={<IconTile icon={Phone} tone="accent" />}
              title={t('common:actions.call')}
              subtitle={formatLeftToRight(phoneNumber)}
              onPress={() => startCall(phoneNumber)}
            />
          )}
        </ListCard>
        <SectionHeader title={t('trips:title')} />
        <ListCard>
          {trips.length === 0 && <ListRow title={t('member.noTrips')} titleColor="textSecondary" />}
          {trips.map((trip) => (
            <ListRow
              key={trip.tripId}
              leading={<IconTile icon={Luggage} tone="textSecondary" />}
              title={trip.destinationCity}
              subtitle={joinDetails(formatCountry(trip.destinationCountry), formatDateRange(trip))}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('documents:title')} />
        <RemoteStatus queries={[documents]} />
        <ListCard>
          {documents.data?.length === 0 && (
            <ListRow title={t('documents:empty.title')} titleColor="textSecondary" />
          )}
          {documents.data?.map((document) => (
            <MemberDocumentRow key={document.id} member={member} document={document} />
          ))}
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button
          icon={CloudUpload}
          label={t('documents:upload.title')}
          onPress={() => router.push(`/upload-document?userId=${userId}`)}
        />
      </Footer>
    </Screen>
  );
}

export function MemberScreen({ userId }: { userId: string }): ReactElement {
  return (
    <RemoteScreen query={useTeamQuery(`company/members/${encodeURIComponent(userId)}`, MemberDetailsSchema)}>
      {(member) => <MemberProfile member={member} />}
    </RemoteScreen>
  );
}
