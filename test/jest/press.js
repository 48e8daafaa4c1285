import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Does not await the handler, which may itself be awaiting a dialog. */
export async function pressControl(role, name, container = screen) {
  const control = await container.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  return pressControl('button', name, dialog);
}
