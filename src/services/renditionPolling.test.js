import { act } from '@testing-library/react-native';
import { stubApi } from '../../test/jest/apiStub';
import { buildPhoto } from '../../test/jest/fixtures';
import { renderHookWithProviders } from '../../test/jest/render';
import { useRenditionPolling } from './index';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('asks again for a video whose rendition is pending', async () => {
  const video = buildPhoto({ kind: 'video', isDisplayReady: false });
  const server = stubApi({ 'GET /photos/:id': video });
  await renderHookWithProviders(() =>
    useRenditionPolling(video.id, { enabled: true }),
  );

  await act(() => jest.advanceTimersByTimeAsync(7000));

  expect(server.getRequests('GET /photos/:id')).toHaveLength(3);
});
