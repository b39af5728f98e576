import {
  MAX_REPLY_NOTE_LENGTH,
  type HelpRequestUpdate,
  type ReplyState,
  type TravellerStatus,
} from '@business-travel/domain/safety';
import { trimToNull } from '@business-travel/domain/text';
import type { Options } from 'ky';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../../services';
import { Button, ButtonRow, FieldError, TextField, useInlineAction, useToast } from '../../../ui';
import { useTeamRequest } from '../team-queries';
import { isUnanswered } from './status-presentation';

export interface TravellerActionsProps {
  traveller: TravellerStatus;
  /** Null outside an incident, and for a closed one. */
  openIncidentId: string | null;
  onClose: () => void;
}

export function TravellerActions({ traveller, openIncidentId, onClose }: TravellerActionsProps): ReactNode {
  const { t } = useTranslation('safety');
  const { database } = useAccountServices();
  const sendRequest = useTeamRequest();
  const showToast = useToast();
  const action = useInlineAction();
  const [note, setNote] = useState('');
  const { userId, status, helpRequest } = traveller;
  const state = action.state === 'busy' ? 'disabled' : 'enabled';

  function submitRequest(path: string, options: Options, confirmation: string): void {
    action.runAction(async () => {
      await sendRequest(path, options);
      onClose();
      showToast({ kind: 'success', message: confirmation });
    });
  }

  function updateHelpRequest(update: Omit<HelpRequestUpdate, 'note'>): void {
    const json = { ...update, note: trimToNull(note) };
    submitRequest(`company/members/${userId}/help-request`, { method: 'patch', json }, t('actions.recorded'));
  }

  function recordReply(replyState: ReplyState): void {
    const json = {
      id: database.generateId(),
      alertId: openIncidentId,
      state: replyState,
      note: trimToNull(note),
    };
    submitRequest(
      `company/members/${userId}/safety-replies`,
      { method: 'post', json },
      t('actions.recorded'),
    );
  }

  function askAgain(): void {
    submitRequest(
      `incidents/${openIncidentId}/reminders`,
      { method: 'post', json: { userId } },
      t('actions.askedAgain'),
    );
  }

  if (!helpRequest && openIncidentId === null) return null;
  return (
    <>
      {isUnanswered(traveller) && (
        <Button
          icon={BellRing}
          variant="tonal"
          label={t('actions.askAgain')}
          state={state}
          onPress={askAgain}
        />
      )}
      <TextField
        label={t('actions.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPLY_NOTE_LENGTH}
      />
      <FieldError message={action.errorMessage} />
      {helpRequest ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('actions.resolve')}
            state={state}
            onPress={() => updateHelpRequest({ action: 'resolve', receivedAt: helpRequest.receivedAt })}
          />
          {!helpRequest.isAcknowledged && (
            <Button
              label={t('actions.acknowledge')}
              state={state}
              onPress={() => updateHelpRequest({ action: 'acknowledge', receivedAt: helpRequest.receivedAt })}
            />
          )}
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('actions.markHelp')}
            state={state}
            onPress={() => recordReply('help')}
          />
          {status !== 'safe' && (
            <Button
              icon={Check}
              variant="success"
              label={t('actions.markSafe')}
              state={state}
              onPress={() => recordReply('safe')}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
