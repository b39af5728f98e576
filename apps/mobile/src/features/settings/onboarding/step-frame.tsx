import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Footer,
  GLOBE_COLORS,
  radius,
  ScrollContent,
  spacing,
  Text,
  ThemeScope,
  useIsLargeText,
} from '../../../ui';

interface StepFrameProps {
  /** Drawn in the dark theme, on a panel that takes the height which the rest leaves. */
  picture: ReactNode;
  title: string;
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function StepFrame({ picture, title, message, footer, children }: StepFrameProps): ReactElement {
  return (
    <>
      <ScrollContent>
        {!useIsLargeText() && (
          <View aria-hidden style={styles.picture}>
            <ThemeScope scheme="dark">{picture}</ThemeScope>
          </View>
        )}
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </View>
        {children}
      </ScrollContent>
      <Footer>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 110,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: GLOBE_COLORS.sea,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
