import type { ParsedImport } from '@business-travel/domain/imports';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { Button, IconTile, ListCard, ListRow, SectionHeader, type Tone } from '../../ui';
import { useSegmentText } from '../trips';

const SOURCE_ICONS = { mail: Mail, paste: ClipboardPaste, file: FileText };
const PAGE_SIZE = 20;

function useOutcome({ state, failureReason, segments }: ParsedImport): { label: string; tone: Tone } {
  const { t } = useTranslation('imports');
  const openCount = segments.filter(({ decision }) => decision === 'undecided').length;
  const acceptedCount = segments.filter(({ decision }) => decision === 'accepted').length;
  if (state === 'pending') return { label: t('pending.title'), tone: 'textSecondary' };
  if (failureReason) return { label: t('history.failed'), tone: 'warning' };
  if (openCount > 0) return { label: t('toReview', { count: openCount }), tone: 'accent' };
  if (acceptedCount === 0) return { label: t('review.decisions.discarded'), tone: 'textSecondary' };
  return { label: t('history.accepted', { count: acceptedCount }), tone: 'success' };
}

function ImportRow({ parsedImport }: { parsedImport: ParsedImport }): ReactElement {
  const { id, source, title, receivedAt, segments } = parsedImport;
  const { t } = useTranslation('imports');
  const { formatAge } = useFormatter();
  const { formatTitle } = useSegmentText();
  const { label, tone } = useOutcome(parsedImport);
  return (
    <ListRow
      leading={<IconTile icon={SOURCE_ICONS[source]} tone={tone} />}
      title={title ?? (segments[0] ? formatTitle(segments[0].draft) : t(`sources.${source}`))}
      subtitle={joinDetails(label, formatAge(receivedAt))}
      onPress={() => router.push(`/imports/${id}`)}
    />
  );
}

export function ImportList({ title, imports }: { title: string; imports: ParsedImport[] }): ReactNode {
  const { t } = useTranslation('imports');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {imports.slice(0, visibleCount).map((parsedImport) => (
          <ImportRow key={parsedImport.id} parsedImport={parsedImport} />
        ))}
      </ListCard>
      {imports.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
