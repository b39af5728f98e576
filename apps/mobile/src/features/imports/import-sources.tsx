import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAccountServices, useCurrentUser } from '../../services';
import { Icon, IconTile, ListCard, ListRow, useAction, useCopyText } from '../../ui';
import { createFileImport } from './import-files';
import { PasteBox } from './paste-box';
import { allowAddressWrap } from './wrap-address';

/** Android reports .eml and .pkpass files as application/octet-stream. */
const PICKER_MIME_TYPES = [
  'application/pdf',
  'message/rfc822',
  'text/calendar',
  'text/html',
  'text/plain',
  'application/vnd.apple.pkpass',
  'application/octet-stream',
];

export function ImportSources(): ReactElement {
  const { t } = useTranslation('imports');
  const { formatLeftToRight } = useFormatter();
  const account = useAccountServices();
  const { forwardingAddress } = useCurrentUser().account;
  const copyText = useCopyText();
  const importFile = useAction(async () => {
    const file = await account.adapters.mediaPicker.pickFile(PICKER_MIME_TYPES);
    if (file) await createFileImport(account, file);
  });
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Mail} tone="accent" />}
        title={formatLeftToRight(allowAddressWrap(forwardingAddress))}
        subtitle={t('forwardHint')}
        trailing={<Icon icon={Copy} color="accent" />}
        onPress={() => copyText(forwardingAddress)}
      />
      <ListRow
        leading={<IconTile icon={FileUp} tone="accent" />}
        title={t('file.choose')}
        subtitle={t('file.hint')}
        onPress={importFile.runAction}
      />
      <PasteBox />
    </ListCard>
  );
}
