import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { radius } from './tokens';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
