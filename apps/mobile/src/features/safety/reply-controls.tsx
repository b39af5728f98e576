import { isOpenHelpRequest } from '@business-travel/domain/safety';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useLocalQuery } from '../../services';
import { Banner, Button, ButtonRow } from '../../ui';
import { currentRepliesQuery, type CurrentReply } from './queries';
import { useSubmitReply } from './use-submit-reply';

export function ReplyStatus({ reply }: { reply: CurrentReply }): ReactElement {
  const { t } = useTranslation('safety');
  const title = t(`replied.${reply.state}`);
  const message = t(`delivery.${reply.delivery}`);
  if (reply.resolvedAt !== null) return <Banner icon={Check} tone="success" title={t('replied.resolved')} />;
  if (reply.delivery === 'unsent')
    return <Banner icon={WifiOff} tone="warning" title={title} message={message} />;
  if (reply.state === 'help') return <Banner icon={LifeBuoy} tone="danger" title={title} message={message} />;
  return <Banner icon={Check} tone="success" title={title} message={message} />;
}

/** The state of the traveller's reply to an alert, and the buttons that change it. */
export function ReplyControls({ alertId }: { alertId: string | null }): ReactNode {
  const { t } = useTranslation('safety');
  const { companyId } = useCurrentUser().account;
  const replies = useLocalQuery(currentRepliesQuery).data;
  const submitReply = useSubmitReply({ alertId });
  if (!replies || companyId === null) return null;

  const reply = replies.get(alertId);
  const safeButtonProps = { icon: Check, label: t('reply.safe'), onPress: () => submitReply('safe') };
  const helpButtonProps = { icon: LifeBuoy, label: t('reply.help'), onPress: () => submitReply('help') };
  if (!reply) {
    return (
      <ButtonRow>
        <Button variant="success" {...safeButtonProps} />
        <Button variant="danger" {...helpButtonProps} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ReplyStatus reply={reply} />
      <Button
        variant="secondary"
        size="compact"
        {...(isOpenHelpRequest(reply) ? safeButtonProps : helpButtonProps)}
      />
    </>
  );
}
