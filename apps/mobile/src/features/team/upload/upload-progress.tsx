import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { ProgressBar, spacing, Text } from '../../../ui';

export function UploadProgress({
  transferredBytes,
  totalBytes,
}: {
  transferredBytes: number;
  totalBytes: number;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();

  const label = t('progress', { done: formatFileSize(transferredBytes), total: formatFileSize(totalBytes) });
  return (
    <View style={styles.container}>
      <ProgressBar fraction={transferredBytes / totalBytes} label={label} />
      <Text aria-hidden variant="caption" color="textSecondary" isCentered isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
