import type { TravelDocument } from '@business-travel/domain/documents';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails, useFormatter } from '../../i18n';
import { useAccountServices, useCurrentUser } from '../../services';
import {
  Button,
  Card,
  CardHeading,
  EmptyState,
  Halo,
  Icon,
  IconTile,
  ListRow,
  ListSkeleton,
  SectionList,
  Spinner,
  useAction,
  type ListSection,
} from '../../ui';
import { OfflineBanner } from '../sync-status';
import { activeDownloadStore, downloadDocuments } from './document-files';
import { useDownloadSummary, type DownloadSummary } from './queries';

function DocumentRow({ document, isStored }: { document: TravelDocument; isStored: boolean }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();

  const transferredBytes = useStore(activeDownloadStore, (download) =>
    download.documentId === document.id ? download.transferredBytes : null,
  );
  const size = formatFileSize(document.sizeBytes);
  const rowProps = {
    leading: <IconTile icon={FileText} tone={isStored ? 'accent' : 'textSecondary'} />,
    title: document.title,
    onPress: () => router.push(`/documents/${document.id}`),
  };
  if (isStored) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(t('stored'), size)}
        trailing={<Icon icon={CircleCheck} color="success" />}
      />
    );
  }
  if (transferredBytes === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(t('common:files.notDownloaded'), size)}
        trailing={<Icon icon={CloudDownload} color="warning" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('progress', { done: formatFileSize(transferredBytes), total: size })}
      trailing={<Spinner />}
    />
  );
}

function SummaryCard({
  documents,
  summary,
}: {
  documents: TravelDocument[];
  summary: DownloadSummary;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  const account = useAccountServices();
  const download = useAction(() => downloadDocuments(account, documents));
  const isComplete = summary.storedIds.length === documents.length;
  return (
    <Card>
      <CardHeading
        leading={
          isComplete ? (
            <IconTile icon={CircleCheck} tone="success" />
          ) : (
            <IconTile icon={CloudDownload} tone="warning" />
          )
        }
        title={t(isComplete ? 'summary.complete' : 'summary.incomplete')}
        subtitle={joinDetails(
          t('summary.count', { done: summary.storedIds.length, total: documents.length }),
          formatFileSize(summary.totalBytes),
        )}
      />
      {!isComplete && (
        <Button
          variant="tonal"
          icon={CloudDownload}
          label={t('download')}
          state={summary.isDownloading ? 'busy' : download.state}
          onPress={download.runAction}
        />
      )}
    </Card>
  );
}

export function DocumentList({ sections }: { sections: ListSection<TravelDocument>[] }): ReactElement {
  const { t } = useTranslation('documents');
  const { syncEngine } = useAccountServices();
  const hasCompany = useCurrentUser().account.companyId !== null;
  const documents = sections.flatMap(({ items }) => items);
  const summary = useDownloadSummary(documents);
  if (!summary) return <ListSkeleton cardHeight={130} />;
  return (
    <SectionList
      header={
        <>
          <OfflineBanner />
          {documents.length > 0 && <SummaryCard documents={documents} summary={summary} />}
        </>
      }
      sections={sections}
      getItemKey={(document) => document.id}
      renderItem={(document) => (
        <DocumentRow document={document} isStored={summary.storedIds.includes(document.id)} />
      )}
      onRefresh={syncEngine.requestSync}
      footer={
        documents.length === 0 && (
          <EmptyState
            picture={<Halo icon={FileText} />}
            title={t('empty.title')}
            message={t(hasCompany ? 'empty.message' : 'empty.noCompany')}
          />
        )
      }
    />
  );
}
