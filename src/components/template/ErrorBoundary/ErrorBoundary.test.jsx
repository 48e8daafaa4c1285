import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/atoms';
import { renderWithProviders } from '../../../../test/jest/render';
import { ErrorBoundary } from './ErrorBoundary';

test('mounts the children again from the recovery screen', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableChild() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <UnstableChild />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
