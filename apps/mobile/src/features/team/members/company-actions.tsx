import { EmailSchema } from '@business-travel/domain/auth';
import { CompanyUpdateSchema, type Invitation } from '@business-travel/domain/companies';
import { OptionalInputSchema } from '@business-travel/domain/text';
import Headset from 'lucide-react-native/icons/headset';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatter } from '../../../i18n';
import { useLocalQuery } from '../../../services';
import { IconButton, IconTile, ListCard, ListRow, useAction, useConfirmation } from '../../../ui';
import { EMAIL_INPUT_PROPS } from '../../auth';
import { membershipQuery } from '../../companies';
import { useTeamRequest } from '../team-queries';
import { PromptSheet } from './prompt-sheet';

const TravelDeskInputSchema = v.pipe(OptionalInputSchema, CompanyUpdateSchema.entries.travelDeskPhone);

export function CompanyActions(): ReactElement {
  const { t } = useTranslation(['companies', 'auth', 'common']);
  const { formatLeftToRight } = useFormatter();
  const sendRequest = useTeamRequest();
  const currentPhone = useLocalQuery(membershipQuery).data?.travelDeskPhone ?? '';
  const [openSheet, setOpenSheet] = useState<'invitation' | 'travelDesk' | null>(null);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={UserPlus} tone="accent" />}
          title={t('invite.title')}
          onPress={() => setOpenSheet('invitation')}
        />
        <ListRow
          leading={<IconTile icon={Headset} tone="accent" />}
          title={t('travelDesk.title')}
          subtitle={currentPhone ? formatLeftToRight(currentPhone) : t('travelDesk.message')}
          onPress={() => setOpenSheet('travelDesk')}
        />
      </ListCard>
      {openSheet === 'invitation' && (
        <PromptSheet
          title={t('invite.title')}
          message={t('invite.message')}
          label={t('auth:fields.email')}
          submitLabel={t('invite.send')}
          inputProps={{ ...EMAIL_INPUT_PROPS, autoComplete: 'off', textContentType: 'none' }}
          schema={EmailSchema}
          onSubmit={(email) => sendRequest('company/invitations', { method: 'post', json: { email } })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'travelDesk' && (
        <PromptSheet
          title={t('travelDesk.title')}
          message={t('travelDesk.message')}
          label={t('travelDesk.phoneNumber')}
          submitLabel={t('common:actions.save')}
          initialText={currentPhone}
          inputProps={{ inputMode: 'tel' }}
          schema={TravelDeskInputSchema}
          onSubmit={(travelDeskPhone) =>
            sendRequest('company', { method: 'patch', json: { travelDeskPhone } })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function InvitationRow({
  invitation: { id, email, expiresAt },
}: {
  invitation: Invitation;
}): ReactElement {
  const { t } = useTranslation(['companies', 'alerts']);
  const { formatTimestamp } = useFormatter();
  const sendRequest = useTeamRequest();
  const requestConfirmation = useConfirmation();
  const withdraw = useAction(async () => {
    const label = t('invite.withdraw');
    if (
      await requestConfirmation({ title: label, message: email, confirmLabel: label, isDestructive: true })
    ) {
      await sendRequest(`company/invitations/${id}`, { method: 'delete' });
    }
  });
  return (
    <ListRow
      title={email}
      subtitle={t('alerts:until', { time: formatTimestamp(expiresAt) })}
      trailing={
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('invite.withdraw')}
          onPress={withdraw.runAction}
        />
      }
    />
  );
}
