import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './icon';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radius } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  isDirectional?: boolean;
}

const ICON_COLORS = { surface: 'text', primary: 'onAccent', plain: 'textSecondary' } as const;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isDirectional,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'plain' ? 20 : 22}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
