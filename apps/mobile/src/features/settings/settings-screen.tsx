import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import {
  Slot,
  useAccountServices,
  useCurrentUser,
  useSlotElements,
  useSyncStatus,
  type SlotProps,
} from '../../services';
import {
  Avatar,
  IconTile,
  LargeHeader,
  ListCard,
  ListRow,
  MainTabButton,
  Screen,
  ScrollContent,
  SectionHeader,
  Spinner,
  useAction,
} from '../../ui';
import { useSignOut } from '../auth';
import { useAccountDeletion, useDataExport } from './account-data';
import { PermissionRows } from './permission-rows';
import { PreferenceRows } from './preference-rows';

export function SettingsTabButton(props: SlotProps['mainTab']): ReactElement {
  const { t } = useTranslation('settings');
  return <MainTabButton {...props} routeName="settings" icon={Settings} label={t('title')} />;
}

function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTimestamp } = useFormatter();
  const { syncEngine } = useAccountServices();
  const { failure, lastSyncedAt } = useSyncStatus();
  const syncNow = useAction(syncEngine.requestSync);
  const lastSync =
    lastSyncedAt === null ? t('neverSynced') : t('lastSynced', { time: formatTimestamp(lastSyncedAt) });
  return (
    <ListRow
      leading={<IconTile icon={RefreshCw} tone={failure ? 'warning' : 'success'} />}
      title={t('syncNow')}
      subtitle={joinDetails(failure && t(`failure.${failure}`), lastSync)}
      trailing={syncNow.state === 'busy' && <Spinner />}
      onPress={syncNow.runAction}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { session } = useAccountServices();
  const { displayName } = useCurrentUser().profile;
  const dataRows = useSlotElements({ name: 'settingsDataRow', props: {} });
  const signOut = useSignOut();
  const dataExport = useDataExport();
  const accountDeletion = useAccountDeletion();
  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={session.email}
            onPress={() => router.push('/edit-profile')}
          />
        </ListCard>
        <SectionHeader title={t('sections.preferences')} />
        <PreferenceRows />
        <SectionHeader title={t('sections.permissions')} />
        <PermissionRows />
        <Slot name="settingsSection" props={{}} />
        <SectionHeader title={t('sections.data')} />
        <ListCard>
          <SyncRow />
          {dataRows}
          <ListRow
            leading={<IconTile icon={Download} tone="accent" />}
            title={t('export.action')}
            subtitle={t('export.hint')}
            trailing={dataExport.state === 'busy' && <Spinner />}
            onPress={dataExport.runAction}
          />
          <ListRow
            leading={<IconTile icon={Info} tone="accent" />}
            title={t('credits.title')}
            onPress={() => router.push('/credits')}
          />
        </ListCard>
        <SectionHeader title={t('sections.account')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={LogOut} tone="danger" />}
            title={t('auth:signOut.action')}
            titleColor="danger"
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            leading={<IconTile icon={Trash} tone="danger" />}
            title={t('deletion.action')}
            titleColor="danger"
            trailing={accountDeletion.state === 'busy' && <Spinner />}
            onPress={accountDeletion.runAction}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
