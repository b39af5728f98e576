import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { createThemedStyles, radius, spacing, Text } from '../../../ui';

export function UploadProgress({
  transferredBytes,
  totalBytes,
}: {
  transferredBytes: number;
  totalBytes: number;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  const styles = useStyles();
  const label = t('progress', { done: formatFileSize(transferredBytes), total: formatFileSize(totalBytes) });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * transferredBytes) / totalBytes}%` }]} />
      </View>
      <Text variant="caption" color="textSecondary" isCentered isTabular>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
