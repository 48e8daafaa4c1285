import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import {
  renderHookWithProviders,
  renderWithProviders,
} from '../../../../test/jest/render';
import { useConfirm, useToast } from './OverlayProvider';

const CONFIRMATION = { title: 'Delete album?', confirmLabel: 'Delete' };

async function openConfirmation() {
  const { result } = await renderHookWithProviders(useConfirm);
  let answer;
  act(() => {
    answer = result.current(CONFIRMATION);
  });
  return { answer, confirm: result.current };
}

function SheetWithConfirmation({ onClose }) {
  const confirm = useConfirm();

  return (
    <Sheet title="People" onClose={onClose}>
      <Button label="Remove" onPress={() => confirm(CONFIRMATION)} />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'pressing %s resolves a confirmation to %s',
  async (name, expectedAnswer) => {
    const { answer } = await openConfirmation();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(await answer).toBe(expectedAnswer);
  },
);

test('the Android back button declines a confirmation', async () => {
  const { answer } = await openConfirmation();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(await answer).toBe(false);
});

test('resolves a confirmation only once its dialog has unmounted', async () => {
  const { answer } = await openConfirmation();
  const queryTitle = () =>
    screen.queryByText('Delete album?', { includeHiddenElements: true });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(queryTitle()).toBeTruthy();
  await answer;
  expect(queryTitle()).toBeNull();
});

test('the Android back button does not change the answer of a closing dialog', async () => {
  const { answer } = await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(await answer).toBe(true);
});

test('a second confirmation declines the open one', async () => {
  const { answer, confirm } = await openConfirmation();

  act(() => {
    confirm(CONFIRMATION);
  });

  expect(await answer).toBe(false);
});

test('declines an open confirmation when the provider unmounts', async () => {
  const { answer } = await openConfirmation();

  screen.unmount();

  expect(await answer).toBe(false);
});

test('a second confirmation keeps the answer of a closing one', async () => {
  const { answer, confirm } = await openConfirmation();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  act(() => {
    confirm(CONFIRMATION);
  });

  expect(await answer).toBe(true);
});

test("presents a confirmation inside an open sheet's modal", async () => {
  await renderWithProviders(<SheetWithConfirmation />);
  const sheetModal = screen.UNSAFE_getByType(Modal);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(within(sheetModal).getByText('Delete album?')).toBeOnTheScreen();
});

test('opens no second native modal for a confirmation in a sheet', async () => {
  await renderWithProviders(<SheetWithConfirmation />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('hides a sheet from screen readers below its confirmation', async () => {
  await renderWithProviders(<SheetWithConfirmation />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

test('the Android back button closes a confirmation before its sheet', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<SheetWithConfirmation onClose={onClose} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Delete album?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('announces a toast to screen readers', async () => {
  const { result } = await renderHookWithProviders(useToast);

  act(() => result.current('Link copied'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Link copied',
  );
});
