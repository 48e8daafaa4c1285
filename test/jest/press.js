import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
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

/** Returns once the dialog has left, which is when it gives its answer. */
export async function pressDialogButton(name) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await pressControl('button', name, within(dialog));
  // The dialog's exit timer was set first, so it fires inside this act(), and
  // so does the code that awaits the answer.
  await act(
    () => new Promise(resolve => setTimeout(resolve, ANIMATION_DURATION_MS)),
  );
}
