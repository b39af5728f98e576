import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useCurrentUser } from '../../services';
import { IconButton, MenuItem, MenuSheet, useAction, useConfirmation, useCopyText } from '../../ui';

export function AddressMenu(): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { api, syncEngine, session } = useAccountServices();
  const { forwardingAddress } = useCurrentUser().account;
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={t('address.title')} onClose={() => setIsOpen(false)}>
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
        </MenuSheet>
      )}
    </>
  );
}
