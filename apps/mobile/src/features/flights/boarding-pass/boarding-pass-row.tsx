import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../services';
import { IconTile, ListCard, ListRow } from '../../../ui';
import { attachmentsQuery } from '../../attachments';

export function BoardingPassRow({ segmentId }: { segmentId: string }): ReactElement {
  const { t } = useTranslation('flights');
  const hasPass = Boolean(useLocalQuery(attachmentsQuery, segmentId).data?.length);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={QrCode} tone={hasPass ? 'success' : 'accent'} />}
        title={t(hasPass ? 'pass.title' : 'pass.add')}
        onPress={() => router.push(`/boarding-pass?segmentId=${segmentId}`)}
      />
    </ListCard>
  );
}
