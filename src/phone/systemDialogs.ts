import { Alert } from 'react-native';
import type { Dialogs } from '../platform/Dialogs';

export const systemDialogs: Dialogs = {
  confirm: ({ title, message, action, destructive }) =>
    new Promise(resolve => {
      const agree = (): void => resolve(true);
      const refuse = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: refuse },
          { text: action, style: destructive ? 'destructive' : 'default', onPress: agree },
        ],
        { cancelable: true, onDismiss: refuse },
      );
    }),
};
