import { getPackSizeBytes, type OfflineArea, type RegionPack } from '@business-travel/domain/maps';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { useAccountServices } from '../../../services';
import {
  Banner,
  Button,
  createThemedStyles,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  radius,
  Skeleton,
  spacing,
  useAction,
  useDeleteConfirmation,
} from '../../../ui';
import { cancelAreaDownload, deleteAreas, downloadArea, useDownloadedFraction } from '../../offline-maps';
import type { Region } from '../use-region';

const STATE_TONES = {
  queued: 'textSecondary',
  downloading: 'accent',
  ready: 'success',
  failed: 'danger',
} as const;

function AreaRow({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { formatFileSize } = useFormatter();
  const styles = useStyles();
  const account = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();
  const fraction = useDownloadedFraction(area);
  const sizeBytes = getPackSizeBytes(area.pack);
  const isDownloading = area.state === 'downloading';
  const deletion = useAction(async () => {
    if (await confirmDeletion(t('common:deleteTitle', { name: area.name }), t('area.deleteMessage')))
      await deleteAreas(account, [area.id]);
  });

  return (
    <View style={styles.card}>
      <ListRow
        leading={
          <IconTile icon={area.state === 'ready' ? CircleCheck : Download} tone={STATE_TONES[area.state]} />
        }
        title={t(`area.${area.state}`)}
        subtitle={
          isDownloading
            ? t('area.progress', {
                done: formatFileSize(fraction * sizeBytes),
                total: formatFileSize(sizeBytes),
              })
            : joinDetails(area.name, formatFileSize(sizeBytes))
        }
        trailing={
          isDownloading ? (
            <IconButton
              icon={X}
              variant="plain"
              accessibilityLabel={t('area.cancel')}
              onPress={() => cancelAreaDownload(area.id)}
            />
          ) : (
            <IconButton
              icon={Trash}
              variant="plain"
              accessibilityLabel={t('area.delete')}
              onPress={deletion.runAction}
            />
          )
        }
      />
      {isDownloading && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={t('area.downloading')} />
        </View>
      )}
    </View>
  );
}

/** The state of the region's download, and the button that starts, resumes or updates it. */
export function AreaCard({
  tripId,
  name,
  region,
}: {
  tripId: string;
  name: string;
  region: Region;
}): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { formatFileSize } = useFormatter();
  const account = useAccountServices();
  const { serverPack, serverState, readyArea, pendingArea } = region;
  const download = useAction((pack: RegionPack) =>
    downloadArea(account, { tripId, name, pack }).finally(region.retryRequest),
  );

  function renderButton(action: 'download' | 'resume' | 'update', pack: RegionPack): ReactElement {
    const label = joinDetails(
      t(`area.${action}`),
      action !== 'resume' && formatFileSize(getPackSizeBytes(pack)),
    );
    return (
      <Button label={label} icon={Download} state={download.state} onPress={() => download.runAction(pack)} />
    );
  }

  if (pendingArea) {
    return (
      <>
        <AreaRow area={pendingArea} />
        {pendingArea.state !== 'downloading' &&
          renderButton('resume', serverPack?.id === pendingArea.pack.id ? serverPack : pendingArea.pack)}
      </>
    );
  }
  if (readyArea) {
    const hasUpdate = serverPack?.id === readyArea.pack.id && serverPack.version > readyArea.pack.version;
    return (
      <>
        <AreaRow area={readyArea} />
        {hasUpdate && renderButton('update', serverPack)}
      </>
    );
  }
  if (serverPack) return renderButton('download', serverPack);
  if (serverState === 'loading') return <Skeleton height={50} borderRadius={radius.control} />;
  if (serverState === 'unreachable')
    return <Button label={t('common:actions.retry')} variant="secondary" onPress={region.retryRequest} />;
  return <Banner icon={serverState === 'preparing' ? Hourglass : Info} title={t(`region.${serverState}`)} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
