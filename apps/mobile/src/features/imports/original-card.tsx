import type { ParsedImport } from '@business-travel/domain/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { Button, Card, SectionHeader, Text } from '../../ui';

const PREVIEW_LENGTH = 240;
const COLUMN_GAP = '   ';

/** Shows the confirmation as plain text, so that it can neither load a resource nor offer a link. */
export function OriginalCard({ parsedImport }: { parsedImport: ParsedImport }): ReactElement {
  const { source, title, rawFrom, receivedAt, originalText } = parsedImport;
  const { t } = useTranslation('imports');
  const { formatTimestamp } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = originalText.trim().replaceAll('\t', COLUMN_GAP);
  const isTruncated = !isExpanded && text.length > PREVIEW_LENGTH;
  return (
    <>
      <SectionHeader title={t('original')} />
      <Card>
        <View>
          <Text variant="headline">{title ?? t(`sources.${source}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(rawFrom, formatTimestamp(receivedAt))}
          </Text>
        </View>
        {text !== '' && (
          <Text variant="caption" selectable hasOwnDirection>
            {isTruncated ? `${text.slice(0, PREVIEW_LENGTH).trimEnd()}…` : text}
          </Text>
        )}
        {isTruncated && (
          <Button
            size="compact"
            variant="secondary"
            label={t('showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
