import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../../test/jest/render';
import { Sheet } from '../Sheet/Sheet';
import { SheetPresence } from './SheetPresence';

function ClosableSheet() {
  const [isOpen, setIsOpen] = useState(true);

  return (
    <SheetPresence>
      {isOpen && <Sheet title="People" onClose={() => setIsOpen(false)} />}
    </SheetPresence>
  );
}

async function closeSheet() {
  await renderWithProviders(<ClosableSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

test('hides a closing sheet from screen readers at once', async () => {
  await closeSheet();

  expect(screen.queryByText('People')).toBeNull();
});

test('unmounts a sheet only after its exit animation', async () => {
  const queryTitle = () =>
    screen.queryByText('People', { includeHiddenElements: true });

  await closeSheet();

  expect(queryTitle()).toBeTruthy();
  await waitFor(() => expect(queryTitle()).not.toBeOnTheScreen());
});
