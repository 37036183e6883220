import { ActionSheetIOS, Alert, Platform } from 'react-native';

import type { DialogService, MenuRequest } from '@/services/DialogService';

function showActionSheet({ title, message, items, cancelLabel }: MenuRequest): Promise<number | null> {
  const cancelButtonIndex = items.length;
  const options = [...items.map((item) => item.label), cancelLabel];
  const destructiveButtonIndex = items.flatMap((item, index) => (item.isDestructive ? [index] : []));
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      { title, message, options, cancelButtonIndex, destructiveButtonIndex },
      (buttonIndex) => resolve(buttonIndex === cancelButtonIndex ? null : buttonIndex),
    );
  });
}

export const deviceDialogService: DialogService = {
  showMessage: ({ title, message, closeLabel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: closeLabel, onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    }),
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  // Android has no action sheet, and its Alert drops every button after the third.
  showSystemMenu: Platform.OS === 'ios' ? showActionSheet : null,
};
