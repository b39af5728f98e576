import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './header';
import { Footer, Screen, ScrollContent } from './screen';
import { spacing } from './tokens';

interface FormScreenProps {
  title: string;
  /** Defaults to leaving the route. */
  onClose?: () => void;
  headerActions?: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  onClose,
  headerActions,
  footer,
  children,
}: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <Header title={title} navigation="close" onNavigate={onClose} actions={headerActions} />
      <ScrollContent footerHeight={footerHeight}>{children}</ScrollContent>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: Math.max(bottom - spacing.sm, 0) }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
