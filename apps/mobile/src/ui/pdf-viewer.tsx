import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../services';
import { EmptyState, Halo } from './state-views';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

/** Shows a local PDF with a page counter. `uri` comes from `useDisplayUri`. */
export function PdfViewer({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useAdapters();
  const { bottom } = useSafeAreaInsets();
  const [position, setPosition] = useState({ page: 1, total: 1 });
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri)
    return (
      <EmptyState
        picture={<Halo icon={FileX} tone="danger" />}
        title={t('pdf.errorTitle')}
        message={t('pdf.errorMessage')}
      />
    );
  return (
    <View style={styles.viewer}>
      <PdfView
        uri={uri}
        onPageChange={(pageIndex, total) => setPosition({ page: pageIndex + 1, total })}
        onError={() => setFailedUri(uri)}
      />
      {position.total > 1 && (
        <View style={[styles.counter, { bottom: bottom + spacing.lg }]}>
          <Text variant="captionStrong" color="background" isTabular>
            {t('pdf.position', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, overflow: 'hidden' },
  counter: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
