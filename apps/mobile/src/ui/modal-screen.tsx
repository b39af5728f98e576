import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Header } from './header';
import { Screen } from './screen';
import { ThemeScope } from './theme';
import { ToastView } from './toast';
import type { Theme } from './tokens';
import { useAppColorScheme } from './use-app-color-scheme';

interface ModalScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Defaults to the scheme that the user chose. */
  scheme?: Theme['scheme'];
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen modal. It is open for as long as it is mounted and its screen has the focus. */
export function ModalScreen({
  title,
  headerActions,
  scheme,
  onClose,
  children,
}: ModalScreenProps): ReactElement {
  const appScheme = useAppColorScheme();
  const modalScheme = scheme ?? appScheme;

  return (
    <Modal
      visible={useIsFocused()}
      aria-label={title}
      animationType={useReducedMotion() ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope scheme={modalScheme}>
        <StatusBar style={modalScheme === 'dark' ? 'light' : 'dark'} />
        <Screen>
          <Header title={title} navigation="close" onNavigate={onClose} actions={headerActions} />
          {children}
        </Screen>
        <ToastView />
      </ThemeScope>
    </Modal>
  );
}
