import { Appearance } from 'react-native';

import type { DialogService } from '@/services/DialogService';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';
import { TEXT_VARIANTS } from '@/theme/tokens';

interface DialogButton {
  label: string;
  isDestructive?: boolean;
}

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  cssText: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = text;
  return parent.appendChild(element);
}

/** Resolves to the label of the pressed button, or to an empty string when dismissed. */
function showDialog(title: string, message: string, buttons: DialogButton[]): Promise<string> {
  const colors = Appearance.getColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const dialog = appendElement(
    document.body,
    'dialog',
    `width: 290px; max-width: 76vw; padding: 24px 24px 12px; border: 0; border-radius: 24px;
     background: ${colors.raisedCard}; color: ${colors.text}; box-shadow: 0 0 0 100vmax ${colors.scrim}`,
  );
  dialog.role = 'alertdialog';
  appendElement(dialog, 'h2', `margin: 0; font: 20px/26px ${TEXT_VARIANTS.heading.fontFamily}`, title);
  appendElement(dialog, 'p', `white-space: pre-line; font: 15px/22px ${TEXT_VARIANTS.body.fontFamily}`, message);
  const buttonRow = appendElement(dialog, 'div', 'display: flex; flex-wrap: wrap; justify-content: end');
  for (const { label, isDestructive } of buttons) {
    const button = appendElement(
      buttonRow,
      'button',
      `padding: 12px; border: 0; outline: 0; background: none; font: 16px ${TEXT_VARIANTS.bodyStrong.fontFamily};
       color: ${isDestructive ? colors.tones.error.text : colors.primary}`,
      label,
    );
    button.addEventListener('click', () => dialog.close(label));
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogService: DialogService = {
  async showMessage({ title, message, closeLabel }) {
    await showDialog(title, message, [{ label: closeLabel }]);
  },
  async requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return (
      (await showDialog(title, message, [{ label: cancelLabel }, { label: confirmLabel, isDestructive }])) ===
      confirmLabel
    );
  },
  showSystemMenu: null,
};
