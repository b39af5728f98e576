import { Alert } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

export const dialogs: Dialogs = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
