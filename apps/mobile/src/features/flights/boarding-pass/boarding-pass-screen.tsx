import type { AttachmentFile } from '@business-travel/domain/attachments';
import type { Flight } from '@business-travel/domain/flights';
import { useKeepAwake } from 'expo-keep-awake';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountServices, useLocalQuery } from '../../../services';
import {
  EmptyState,
  GateBadge,
  Halo,
  Header,
  IconButton,
  ListRow,
  ListSkeleton,
  PdfViewer,
  QueryView,
  radius,
  RecordLoader,
  Screen,
  ScrollContent,
  useAction,
  useDeleteConfirmation,
} from '../../../ui';
import { AttachmentImage, attachmentsQuery, useAttachmentUri } from '../../attachments';
import { useSegmentText } from '../../trips';
import { FlightStatusText, useFlightHeadline } from '../flight-text';
import { flightQuery } from '../queries';
import { PKPASS_MIME_TYPE } from './pass-files';
import { PassSources, saveBoardingPass } from './pass-sources';
import { PkpassView } from './pkpass-view';

function PassFileView({ file }: { file: AttachmentFile }): ReactElement {
  const { t } = useTranslation(['flights', 'common']);
  const uri = useAttachmentUri(file);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (uri === undefined) return <ListSkeleton cardHeight={240} />;
  if (uri !== null && file.mimeType === 'application/pdf') return <PdfViewer uri={uri} />;
  if (uri === null)
    return (
      <EmptyState
        picture={<Halo icon={CloudDownload} />}
        title={t('common:files.notDownloaded')}
        message={t('pass.downloadPending')}
      />
    );
  return (
    <ScrollContent>
      {file.mimeType === PKPASS_MIME_TYPE ? (
        <PkpassView file={file} />
      ) : (
        <AttachmentImage
          file={file}
          accessibilityLabel={t('pass.title')}
          contentFit="contain"
          style={styles.image}
        />
      )}
    </ScrollContent>
  );
}

/** The gate printed on a pass can be out of date, so the live one is shown above it. */
function LiveSummary({ flight }: { flight: Flight }): ReactElement {
  const { formatService } = useSegmentText();
  const { gate } = flight.departure;
  return (
    <ListRow
      title={useFlightHeadline(flight)}
      subtitle={
        <>
          {`${formatService(flight.segment)} · `}
          <FlightStatusText flight={flight} omitsPhase />
        </>
      }
      trailing={gate !== null && <GateBadge gate={gate} />}
    />
  );
}

export function BoardingPassScreen({ segmentId }: { segmentId: string }): ReactElement {
  const { t } = useTranslation(['flights', 'common']);
  const account = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();
  const filesQuery = useLocalQuery(attachmentsQuery, segmentId);
  const deletePass = useAction(async () => {
    if (await confirmDeletion(t('common:deleteTitle', { name: t('pass.title') })))
      await saveBoardingPass(account, segmentId, null);
  });
  const deleteButton = (
    <IconButton icon={Trash} accessibilityLabel={t('common:actions.delete')} onPress={deletePass.runAction} />
  );
  return (
    <RecordLoader query={useLocalQuery(flightQuery, segmentId)}>
      {(flight) => (
        <Screen>
          <Header navigation="close" title={t('pass.title')} actions={filesQuery.data?.[0] && deleteButton} />
          <LiveSummary flight={flight} />
          <QueryView query={filesQuery}>
            {([file]) => (file ? <PassFileView file={file} /> : <PassSources segmentId={segmentId} />)}
          </QueryView>
        </Screen>
      )}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, minHeight: 360, borderRadius: radius.card } });
