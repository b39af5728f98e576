import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radius,
  spacing,
  Text,
  useTheme,
  type IconComponent,
  type Tone,
} from '../../ui';
import { MAP_SHADOW } from './map-panel';

const LABEL_HEIGHT = 22;

interface PlaceMarkerProps {
  icon: IconComponent;
  tone: Tone;
  title?: string;
}

/** Padding above the disc balances the label, so that the disc is at the marker's centre. */
export function PlaceMarker({ icon, tone, title }: PlaceMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={title !== undefined && styles.place}>
      <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} color="onAccent" size={17} />
      </View>
      {title !== undefined && (
        <View style={styles.label}>
          <Text
            variant="micro"
            color={tone}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.labelText}
          >
            {title}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PositionMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  place: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  disc: {
    padding: 7,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: MAP_SHADOW,
  },
  label: {
    maxWidth: 124,
    height: LABEL_HEIGHT - spacing.xxs,
    marginTop: spacing.xxs,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: MAP_SHADOW,
  },
  labelText: { writingDirection: 'ltr' },
  halo: { padding: 11, borderRadius: radius.pill, backgroundColor: `${colors.accent}33` },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
