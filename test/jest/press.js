import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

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
  await waitFor(() =>
    expect(
      screen.queryByTestId('confirm-dialog', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  await act(async () => {});
}
