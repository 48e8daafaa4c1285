import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, stubApi } from '../../../test/jest/apiStub';
import { buildAlbum } from '../../../test/jest/fixtures';
import { pressButton, pressDialogButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { ShareAlbumScreen } from './ShareAlbum';

const ALBUM = buildAlbum({ title: 'Tom & <b>Léa</b>', stops: [], legs: [] });
const LIST_ROUTE = 'GET /albums/:id/share-links';
const CREATE_ROUTE = 'POST /albums/:id/share-links';
const REVOKE_ROUTE = 'DELETE /share-links/:id';

function getEndOfDay(dayOffset) {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  date.setHours(23, 59, 59, 0);
  return date.toISOString();
}

const BASE_URL = 'https://photos.example.org';

const SHARE_LINK = {
  id: 'link-1',
  albumId: ALBUM.id,
  url: `${BASE_URL}/s/0123`,
  expiresAt: getEndOfDay(6),
  revoked: false,
  createdAt: getEndOfDay(-1),
};

async function renderShareAlbum(shareLinks = [], routes) {
  const server = stubApi({
    'GET /albums/:id': ALBUM,
    [LIST_ROUTE]: { baseUrl: BASE_URL, shareLinks },
    [CREATE_ROUTE]: SHARE_LINK,
    [REVOKE_ROUTE]: null,
    ...routes,
  });
  const { platform } = await renderScreen(ShareAlbumScreen, {
    params: { albumId: ALBUM.id },
  });
  await screen.findByText(/^(No links yet|Ends in|Couldn’t load the links)/);
  return { platform, server };
}

async function submitPassword(password) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Create link');
}

async function answerRevokeDialog(buttonName) {
  await pressButton('Revoke');
  await pressDialogButton(buttonName);
}

test('shows the title of the album as text', async () => {
  await renderShareAlbum();

  expect(screen.getByText(ALBUM.title)).toBeOnTheScreen();
});

test('refuses a password of 7 characters', async () => {
  await renderShareAlbum();

  await submitPassword('1234567');

  expect(await screen.findByText(/^Too short/)).toBeOnTheScreen();
});

test('sends the password and the end of the preset day', async () => {
  const { server } = await renderShareAlbum();

  await pressButton('1 day');
  await submitPassword('sardines');
  await screen.findByText('Link ready');

  expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({
    password: 'sardines',
    expiresAt: getEndOfDay(1),
  });
});

test('lists a new link', async () => {
  await renderShareAlbum();

  await submitPassword('sardines');
  await screen.findByText('Link ready');
  await pressButton('Close');

  expect(await screen.findByText('Ends in 6 days')).toBeOnTheScreen();
});

test('keeps the password when the server fails', async () => {
  await renderShareAlbum([], {
    [CREATE_ROUTE]: () => createErrorResponse(500, 'INTERNAL_ERROR'),
  });

  await submitPassword('sardines');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('sardines');
});

test('copies a link', async () => {
  const { platform } = await renderShareAlbum([SHARE_LINK]);

  await pressButton('Copy');
  await screen.findByText('Link copied');

  expect(platform.clipboard.setString).toHaveBeenCalledWith(SHARE_LINK.url);
});

test('passes a link to the share sheet', async () => {
  const { platform } = await renderShareAlbum([SHARE_LINK]);

  await pressButton('Send');

  expect(platform.shareSheet.shareLink).toHaveBeenCalledWith({
    url: SHARE_LINK.url,
    message: expect.stringContaining(ALBUM.title),
  });
});

test('removes a revoked link', async () => {
  await renderShareAlbum([SHARE_LINK]);

  await answerRevokeDialog('Revoke');

  expect(await screen.findByText(/^No links yet/)).toBeOnTheScreen();
});

test('revokes nothing when the confirmation is cancelled', async () => {
  const { server } = await renderShareAlbum([SHARE_LINK]);

  await answerRevokeDialog('Cancel');

  expect(server.getRequests(REVOKE_ROUTE)).toEqual([]);
});

test('says that a link still works when revocation fails', async () => {
  await renderShareAlbum([SHARE_LINK], {
    [REVOKE_ROUTE]: () => createErrorResponse(500, 'INTERNAL_ERROR'),
  });

  await answerRevokeDialog('Revoke');

  expect(await screen.findByText(/^The link still works/)).toBeOnTheScreen();
});

test('says before the first link that it would work only on the home network', async () => {
  await renderShareAlbum([], {
    [LIST_ROUTE]: { baseUrl: 'http://10.0.0.2', shareLinks: [] },
  });

  expect(screen.getByText(/only on your home network/)).toBeOnTheScreen();
});

test('loads the links again on Retry', async () => {
  await renderShareAlbum([], {
    [LIST_ROUTE]: () => createErrorResponse(403, 'FORBIDDEN'),
  });
  stubApi({ [LIST_ROUTE]: { baseUrl: BASE_URL, shareLinks: [SHARE_LINK] } });

  await pressButton('Retry');

  expect(await screen.findByText('Ends in 6 days')).toBeOnTheScreen();
});

test('disables creation while offline', async () => {
  const { platform } = await renderShareAlbum();

  act(() => platform.network.setConnected(false));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled(),
  );
});
