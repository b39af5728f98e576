import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../ui';

export const MAP_SHADOW = '0 0 0 1px #9AA6BE29, 0 1px 6px #070B1424';

interface MapPanelProps {
  onChangeHeight: (height: number) => void;
  children: ReactNode;
}

export function MapPanel({ onChangeHeight, children }: MapPanelProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.panel} onLayout={({ nativeEvent }) => onChangeHeight(nativeEvent.layout.height)}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(bottom, spacing.lg) }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '46%',
    paddingTop: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: '0 0 0 1px #9AA6BE29, 0 -4px 20px #070B1424',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
