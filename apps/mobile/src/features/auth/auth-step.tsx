import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, IconTile, Screen, ScrollContent, spacing, Text, type IconComponent } from '../../ui';

export interface AuthStepProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Defaults to leaving the route. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen between Sign-in and Trips. */
export function AuthStep({ icon, title, message, onBack, children }: AuthStepProps): ReactElement {
  return (
    <Screen>
      <Header onNavigate={onBack} />
      <ScrollContent>
        <View style={styles.introduction}>
          <IconTile icon={icon} tone="accent" />
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
