import { ApiError } from '@/utils/errors';
import { shareInFlight } from '@/utils/shareInFlight';
import { API_PATH, isServerUnavailable, sendRequest } from './http';

function isNativeFailure(error) {
  return !error.status && !['AbortError', 'ApiError'].includes(error.name);
}

/** Every request goes through here, and so only to `session.server.baseUrl`. */
export function createApiClient({ platform, stores }) {
  const { connectivity, session } = stores;

  /** `serverPath` includes the API prefix, as `thumbUrl` does. */
  function getUrl(serverPath) {
    // Concatenating a value such as `@example.com/` would change the host.
    if (!serverPath.startsWith(`${API_PATH}/`)) {
      throw new Error(`serverPath ${serverPath} must begin with ${API_PATH}/`);
    }
    return session.server.baseUrl + serverPath;
  }

  function getHeaders() {
    return { Authorization: `Bearer ${session.tokens?.accessToken}` };
  }

  /** `path` is relative to the API prefix; `options` are ky's. */
  async function requestPublic(method, path, options) {
    try {
      const body = await sendRequest(method, getUrl(API_PATH + path), options);
      connectivity.setServerReachable(true);
      return body;
    } catch (error) {
      if (error instanceof ApiError) {
        connectivity.setServerReachable(!isServerUnavailable(error));
      }
      throw error;
    }
  }

  const refreshTokens = shareInFlight(async () => {
    const { tokens } = session;
    try {
      const refreshedTokens = await requestPublic('POST', '/auth/refresh', {
        json: { refreshToken: tokens.refreshToken },
      });
      if (session.tokens === tokens) {
        await session.saveTokens(refreshedTokens);
      }
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (session.tokens === tokens) {
        await session.removeTokens({ hasExpired: true });
      }
    }
  });

  function assertSignedInAs(userId) {
    if (!session.isSignedIn || session.userId !== userId) {
      throw new ApiError('SESSION_EXPIRED', `userId ${userId} has no session`);
    }
  }

  /**
   * Calls `send(headers)`, and once more after a token refresh if it rejects
   * with `status` 401. A result that outlives its user's session is discarded.
   */
  async function withAuthorization(send) {
    const { tokens, userId } = session;
    assertSignedInAs(userId);
    let result;
    try {
      result = await send(getHeaders());
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      // A slow 401 can arrive after a parallel request has refreshed.
      if (session.tokens === tokens) {
        await refreshTokens();
      }
      assertSignedInAs(userId);
      result = await send(getHeaders());
    }
    assertSignedInAs(userId);
    return result;
  }

  function request(method, path, options) {
    return withAuthorization(headers =>
      requestPublic(method, path, { ...options, headers }),
    );
  }

  /** A 404 is success: the response to an earlier attempt may have been lost. */
  async function deleteResource(path) {
    try {
      await request('DELETE', path);
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
    }
  }

  function getMediaSource(serverPath) {
    return { uri: getUrl(serverPath), headers: getHeaders() };
  }

  // Native image and video loaders do not report a status. An API request
  // does, and refreshes the token if the server rejects it.
  const verifyAccessToken = shareInFlight(() => request('GET', '/me'));

  /** After `source` failed to load: whether a newer token is now available. */
  async function renewMediaAuthorization(source) {
    const hasNewerToken = () =>
      session.isSignedIn &&
      source.headers.Authorization !== getHeaders().Authorization;
    if (!hasNewerToken() && !connectivity.isOffline) {
      await Promise.allSettled([verifyAccessToken()]);
    }
    return hasNewerToken();
  }

  async function downloadFile({ path, ...options }) {
    try {
      return await withAuthorization(headers =>
        platform.fileSystem.downloadFile({
          ...options,
          url: getUrl(path),
          headers,
        }),
      );
    } catch (error) {
      // The native error does not tell a lost connection from a full disk. This
      // request rejects with UNREACHABLE after the former.
      if (isNativeFailure(error)) {
        await requestPublic('GET', '/info');
      }
      throw error;
    }
  }

  return {
    deleteResource,
    downloadFile,
    getMediaSource,
    getUrl,
    renewMediaAuthorization,
    request,
    requestPublic,
    withAuthorization,
  };
}
