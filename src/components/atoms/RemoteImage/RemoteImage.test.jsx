import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildPhoto } from '../../../../test/jest/fixtures';
import { renderWithProviders } from '../../../../test/jest/render';
import { RemoteImage } from './RemoteImage';

function createImage({ thumbUrl, thumbHash }, onError) {
  return (
    <RemoteImage path={thumbUrl} thumbHash={thumbHash} onError={onError} />
  );
}

function queryPlaceholder() {
  return screen.UNSAFE_queryByType(Image);
}

test('shows the ThumbHash before the image loads', async () => {
  await renderWithProviders(createImage(buildPhoto()));

  expect(queryPlaceholder().props.source.uri).toMatch(/^data:image\/png/);
});

test('removes the ThumbHash once the image has loaded', async () => {
  await renderWithProviders(createImage(buildPhoto()));

  fireEvent(screen.getByTestId('cached-image'), 'load');

  expect(queryPlaceholder()).toBeNull();
});

test('shows a ThumbHash again when its cell is recycled', async () => {
  await renderWithProviders(createImage(buildPhoto()));
  fireEvent(screen.getByTestId('cached-image'), 'load');

  screen.rerender(createImage(buildPhoto()));

  expect(queryPlaceholder()).not.toBeNull();
});

test('reports a failure that a new token would not fix', async () => {
  const onError = jest.fn();
  await renderWithProviders(createImage(buildPhoto(), onError));

  fireEvent(screen.getByTestId('cached-image'), 'error');

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});
