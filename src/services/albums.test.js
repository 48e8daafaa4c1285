import { waitFor } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../test/jest/apiStub';
import { createDeferred } from '../../test/jest/deferred';
import { buildAlbum } from '../../test/jest/fixtures';
import { renderHookWithProviders, runMutation } from '../../test/jest/render';
import {
  useAlbumQuery,
  useAlbumsQuery,
  useCreateAlbumMutation,
  useCreateShareLinkMutation,
  useDeleteAlbumMutation,
  useRevokeShareLinkMutation,
  useShareLinksQuery,
  useUpdateAlbumMutation,
} from './index';

const COAST = buildAlbum({ number: 1, title: 'Coast' });
const ALPS = buildAlbum({ number: 2, title: 'Alps' });

describe('album list', () => {
  let platform;
  let result;

  function expectAlbums(expectedLabels) {
    return waitFor(() =>
      expect(
        result.current.albums?.map(
          ({ number, title }) => `#${number} ${title}`,
        ),
      ).toEqual(expectedLabels),
    );
  }

  beforeEach(async () => {
    stubApi({ 'GET /albums': { albums: [COAST, ALPS] } });
    ({ platform, result } = await renderHookWithProviders(() => ({
      albums: useAlbumsQuery().data,
      createAlbum: useCreateAlbumMutation(),
      updateCoast: useUpdateAlbumMutation(COAST.id),
      deleteCoast: useDeleteAlbumMutation(COAST.id),
    })));
    await expectAlbums(['#1 Coast', '#2 Alps']);
    // No reload completes, so each test sees only the cache update.
    stubApi({ 'GET /albums': () => createDeferred().promise });
  });

  test('shows a created album at its number', async () => {
    stubApi({
      'POST /albums': ({ body }) => buildAlbum({ ...body, number: 2 }),
    });

    await runMutation(result.current.createAlbum, { title: 'Rome' });

    await expectAlbums(['#1 Coast', '#2 Rome', '#3 Alps']);
  });

  test('moves an album whose number changed', async () => {
    stubApi({ 'PATCH /albums/:id': { ...COAST, number: 2 } });

    await runMutation(result.current.updateCoast, { startDate: '2001-01-01' });

    await expectAlbums(['#1 Alps', '#2 Coast']);
  });

  test('renumbers after a deletion', async () => {
    stubApi({ 'DELETE /albums/:id': null });

    await runMutation(result.current.deleteCoast);

    await expectAlbums(['#1 Alps']);
  });

  test('drops an album that is no longer visible', async () => {
    stubApi({ 'GET /albums/:id': () => createErrorResponse(404, 'NOT_FOUND') });

    await renderHookWithProviders(() => useAlbumQuery(COAST.id), { platform });

    await expectAlbums(['#1 Alps']);
  });

  test('supplies the placeholder of an album that is loading', async () => {
    stubApi({ 'GET /albums/:id': () => createDeferred().promise });

    const { result: album } = await renderHookWithProviders(
      () => useAlbumQuery(ALPS.id).data,
      { platform },
    );

    expect(album.current).toEqual(ALPS);
  });
});

describe('share links', () => {
  const ACTIVE_LINK = { id: 'active', expiresAt: '2100-01-01T00:00:00Z' };
  let result;

  function expectLinkIds(expectedIds) {
    return waitFor(() =>
      expect(result.current.links?.map(link => link.id)).toEqual(expectedIds),
    );
  }

  beforeEach(async () => {
    stubApi({
      'GET /albums/:id/share-links': {
        shareLinks: [
          ACTIVE_LINK,
          { ...ACTIVE_LINK, id: 'revoked', revoked: true },
          { id: 'expired', expiresAt: '2000-01-01T00:00:00Z' },
        ],
      },
      'POST /albums/:id/share-links': { ...ACTIVE_LINK, id: 'created' },
      'DELETE /share-links/:id': null,
    });
    ({ result } = await renderHookWithProviders(() => ({
      links: useShareLinksQuery(COAST.id).data?.shareLinks,
      createLink: useCreateShareLinkMutation(COAST.id),
      revokeLink: useRevokeShareLinkMutation(COAST.id),
    })));
  });

  test('omit revoked and expired links', async () => {
    await expectLinkIds(['active']);
  });

  test('show a created link first', async () => {
    await runMutation(result.current.createLink, {});

    await expectLinkIds(['created', 'active']);
  });

  test('drop a link on revocation', async () => {
    await runMutation(result.current.revokeLink, 'active');

    await expectLinkIds([]);
  });
});
