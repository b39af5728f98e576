import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useCurrentUser } from '../../services';
import { MenuButton, MenuItem, useAction, useConfirmation, useCopyText } from '../../ui';

export function AddressMenu(): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { api, syncEngine, session } = useAccountServices();
  const { forwardingAddress } = useCurrentUser().account;

  const copyText = useCopyText();
  const requestConfirmation = useConfirmation();
  const replaceAddress = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('address.replace'),
      message: t('address.replaceHint'),
      confirmLabel: t('common:actions.continue'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.sendRequest('forwarding-address', { method: 'POST' });
    await syncEngine.requestSync();
  });
  return (
    <MenuButton title={t('address.title')}>
      <MenuItem
        icon={Copy}
        label={t('address.copy')}
        description={t('address.senderHint', { email: session.email })}
        onPress={() => copyText(forwardingAddress)}
      />
      <MenuItem
        icon={RefreshCw}
        tone="danger"
        label={t('address.replace')}
        description={t('address.replaceHint')}
        onPress={replaceAddress.runAction}
      />
    </MenuButton>
  );
}
