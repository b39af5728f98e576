import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Halo } from '../../ui';

export function NoMatches(): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  return (
    <EmptyState
      picture={<Halo icon={Search} />}
      title={t('common:search.noMatches.title')}
      message={t('team.noMatches')}
    />
  );
}
