import type { ReplyState } from '@business-travel/domain/safety';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../services';
import { useAction, useConfirmation } from '../../ui';
import { useOpenHelpRequests } from './queries';
import { sendReply } from './reply-outbox';

interface ReplyOptions {
  alertId: string | null;
  note?: string | null;
  onSent?: () => void;
}

/** Withdrawing a call for help needs a confirmation, because "I'm safe" appears where "I need help" was just tapped. */
export function useSubmitReply({ alertId, note = null, onSent }: ReplyOptions): (state: ReplyState) => void {
  const { t } = useTranslation('safety');
  const account = useAccountServices();
  const requestConfirmation = useConfirmation();
  const needsHelp = useOpenHelpRequests().some((request) => request.alertId === alertId);
  return useAction(async (state: ReplyState) => {
    const withdrawal = {
      title: t('reply.safe'),
      message: t('reply.withdrawal'),
      confirmLabel: t('reply.safe'),
    };
    if (state === 'safe' && needsHelp && !(await requestConfirmation(withdrawal))) return;
    await sendReply(account, { alertId, state, note });
    onSent?.();
  }).runAction;
}
