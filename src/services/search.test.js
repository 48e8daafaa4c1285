import { act, waitFor } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { createDeferred } from '../../test/jest/deferred';
import { buildPhoto } from '../../test/jest/fixtures';
import { renderHookWithProviders } from '../../test/jest/render';
import { invalidateSearches } from './albumCache';
import { usePhotosQuery } from './index';

const PHOTOS = [buildPhoto(), buildPhoto()];

/** Renders a search whose count request is answered by `getCountResponse()`. */
async function renderSearch({ nextCursor = 'second', getCountResponse }) {
  const server = stubApi({
    'GET /search': ({ query }) =>
      query.includeTotalCount === 'false'
        ? { photos: PHOTOS, nextCursor }
        : getCountResponse(),
  });
  const rendered = await renderHookWithProviders(() =>
    usePhotosQuery({ filters: { q: 'sea' } }),
  );
  await waitFor(() => expect(rendered.result.current.data).toBeDefined());
  return { ...rendered, server };
}

function expectTotalCount(result, expectedCount) {
  return waitFor(() =>
    expect(result.current.data.totalCount).toBe(expectedCount),
  );
}

test('the first page does not wait for the count', async () => {
  const countResponse = createDeferred();

  const { result } = await renderSearch({
    getCountResponse: () => countResponse.promise,
  });

  expect(result.current.data).toEqual({ photos: PHOTOS });
  countResponse.resolve({ totalCount: 900 });
  await expectTotalCount(result, 900);
});

test('a search of one page is counted without a request', async () => {
  const { result, server } = await renderSearch({ nextCursor: null });

  expect(result.current.data.totalCount).toBe(2);
  expect(server.getRequests('GET /search')).toHaveLength(1);
});

test('a refresh repeats a count that failed', async () => {
  const getCountResponse = jest
    .fn(() => ({ totalCount: 900 }))
    .mockReturnValueOnce(createErrorResponse(500, 'INTERNAL_ERROR'));
  const { context, result } = await renderSearch({ getCountResponse });
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));

  await act(() => result.current.refetch());

  await expectTotalCount(result, 900);
});

test('a change to the library repeats the count', async () => {
  const getCountResponse = jest.fn(() => ({ totalCount: 900 }));
  const { context, result } = await renderSearch({ getCountResponse });
  await expectTotalCount(result, 900);
  getCountResponse.mockReturnValue({ totalCount: 899 });

  await act(async () => invalidateSearches(context.queryClient));

  await expectTotalCount(result, 899);
});
