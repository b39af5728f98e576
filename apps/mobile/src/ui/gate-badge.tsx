import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { MAX_FONT_SCALES, Text } from './text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

interface GateBadgeProps {
  gate: string;
  direction?: 'departure' | 'arrival';
}

export function GateBadge({ gate, direction = 'departure' }: GateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('gate', { gate })} style={styles.badge}>
      <Icon icon={direction === 'departure' ? ArrowUpRight : ArrowDownRight} color="onGate" size={18} />
      <Text
        variant="title"
        color="onGate"
        maxFontSizeMultiplier={MAX_FONT_SCALES.display}
        style={styles.gate}
      >
        {gate}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.gate,
  },
  gate: { fontSize: 20 },
}));
