import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useLocalQuery } from '../../services';
import { IconTile, ListCard, ListRow } from '../../ui';
import { openImportsQuery } from './queries';

export function ReviewNotice(): ReactNode {
  const { t } = useTranslation('imports');
  const { formatAge } = useFormatter();
  const openImports = useLocalQuery(openImportsQuery).data ?? [];
  const [newestImport] = openImports;
  if (!newestImport) return null;
  const count = openImports
    .flatMap(({ segments }) => segments)
    .filter(({ decision }) => decision === 'undecided').length;
  const statusTitle = t(newestImport.state === 'failed' ? 'failed.title' : 'pending.title');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Mail} tone="accent" />}
        title={count > 0 ? t('toReview', { count }) : statusTitle}
        subtitle={t('received', { age: formatAge(newestImport.receivedAt) })}
        onPress={() => router.push('/import')}
      />
    </ListCard>
  );
}
