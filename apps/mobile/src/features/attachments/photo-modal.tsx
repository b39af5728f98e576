import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Header, LightStatusBar, Screen, ThemeScope, ToastProvider } from '../../ui';

interface PhotoModalProps {
  title: string;
  headerActions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A dark full-screen surface. A modal is a separate native window, so it needs its own gesture root and toasts. */
export function PhotoModal({ title, headerActions, onClose, children }: PhotoModalProps): ReactElement {
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <ThemeScope scheme="dark">
          <LightStatusBar />
          <ToastProvider>
            <Screen>
              <Header title={title} navigation="close" onNavigate={onClose} actions={headerActions} />
              {children}
            </Screen>
          </ToastProvider>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
