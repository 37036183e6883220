import { ActionSheetIOS, Alert, Platform } from 'react-native';

import { deviceDialogService } from './dialogService';

const CONFIRMATION = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

it.each([
  ['Delete', true],
  ['Cancel', false],
])('answers a press on "%s" with %s', async (label, expectedAnswer) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => void buttons?.find(({ text }) => text === label)?.onPress?.());

  expect(await deviceDialogService.requestConfirmation(CONFIRMATION)).toBe(expectedAnswer);
});

it('treats a dismissed confirmation as cancelled', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await deviceDialogService.requestConfirmation(CONFIRMATION)).toBe(false);
});

if (Platform.OS === 'ios') {
  it.each([
    [1, 1],
    [2, null],
  ])('answers button %d of a two-item action sheet with %s', async (buttonIndex, expectedIndex) => {
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation((_options, onSelect) => onSelect(buttonIndex));

    const index = await deviceDialogService.showSystemMenu?.({
      items: [{ label: 'Archive' }, { label: 'Delete' }],
      cancelLabel: 'Cancel',
    });

    expect(index).toBe(expectedIndex);
  });
} else {
  it('leaves menus to the app', () => {
    expect(deviceDialogService.showSystemMenu).toBeNull();
  });
}
