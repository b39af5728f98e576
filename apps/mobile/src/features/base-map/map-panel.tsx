import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, Text } from '../../ui';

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

interface PanelHeadingProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function PanelHeading({ title, subtitle, trailing }: PanelHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.headingText}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.xs },
  headingText: { flex: 1 },
}));
