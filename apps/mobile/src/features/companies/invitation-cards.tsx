import type { Invitation } from '@business-travel/domain/companies';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useLocalQuery } from '../../services';
import { Button, ButtonRow, Card, IconTile, Text, useAction } from '../../ui';
import { invitations, invitationsQuery } from './queries';
import { useThrowRefusal } from './use-refusal-message';

function InvitationCard({ invitation: { id, companyName } }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation('companies');
  const { api, database, syncEngine } = useAccountServices();
  const throwRefusal = useThrowRefusal();

  async function sendAnswer(path: string, method: string): Promise<void> {
    await api.sendRequest(path, { method }).catch(throwRefusal).finally(syncEngine.requestSync);
    await invitations.updateValue(database, (stored) => stored.filter((invitation) => invitation.id !== id));
  }

  const accept = useAction(() => sendAnswer(`invitations/${id}/accept`, 'post'));
  const decline = useAction(() => sendAnswer(`invitations/${id}`, 'delete'));
  return (
    <Card>
      <IconTile icon={Building} tone="accent" />
      <Text role="heading" variant="title">
        {t('invitation.title', { company: companyName })}
      </Text>
      <Text color="textSecondary">{t('visibility')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('invitation.decline')}
          state={decline.state}
          onPress={decline.runAction}
        />
        <Button label={t('invitation.accept')} state={accept.state} onPress={accept.runAction} />
      </ButtonRow>
    </Card>
  );
}

export function InvitationCards(): ReactNode {
  return useLocalQuery(invitationsQuery).data?.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
