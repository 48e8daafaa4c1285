import { ApiError } from '@/utils/errors';
import { parseJson } from '@/utils/json';
import { API_PATH, REQUEST_TIMEOUT_MS } from './http';

const SERVICE_NAME = 'homeroll';
const GATEWAY_STATUSES = [502, 503, 504];
// Android reports a Java exception. iOS reports only a description, in the
// app's language, so this has the word "certificate" in each of them.
const CERTIFICATE_ERROR =
  /CertPath|Trust anchor|not verified|certificat|сертификат/i;

/**
 * Resolves with the info of the server at `baseUrl`, or rejects with
 * UNREACHABLE, CERTIFICATE_NOT_TRUSTED, ADDRESS_REDIRECTED or
 * NOT_A_PHOTO_LIBRARY.
 */
export async function probeServer(baseUrl) {
  const url = `${baseUrl}${API_PATH}/info`;
  const { status, responseText, responseURL } = await sendProbe(url);
  if (GATEWAY_STATUSES.includes(status)) {
    throw new ApiError('UNREACHABLE', `GET ${url} returned status ${status}`);
  }

  const info = parseJson(responseText);
  if (info?.service !== SERVICE_NAME) {
    throw new ApiError(
      'NOT_A_PHOTO_LIBRARY',
      `GET ${url} did not return service "${SERVICE_NAME}"`,
    );
  }
  // Native clients follow redirects, but drop the token and the request body.
  if (isRedirected(url, responseURL)) {
    throw new ApiError(
      'ADDRESS_REDIRECTED',
      `${url} redirects to ${responseURL}`,
    );
  }
  return info;
}

// fetch discards the native error text, which XMLHttpRequest leaves in
// responseText. Only that text identifies a certificate failure.
function sendProbe(url) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const timer = setTimeout(() => {
      request.abort();
      reject(
        new ApiError(
          'UNREACHABLE',
          `GET ${url} exceeded REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`,
        ),
      );
    }, REQUEST_TIMEOUT_MS);

    request.onload = () => {
      clearTimeout(timer);
      resolve(request);
    };
    request.onerror = () => {
      clearTimeout(timer);
      reject(createTransportError(url, request.responseText));
    };
    request.open('GET', url);
    request.send();
  });
}

// Native clients report an internationalized host as punycode, which the URL
// polyfill cannot produce, so only the scheme of such a host is compared.
function isRedirected(requestUrl, responseUrl) {
  const requested = new URL(requestUrl);
  const responded = new URL(responseUrl);
  return responded.hostname.includes('xn--')
    ? responded.protocol !== requested.protocol
    : responded.origin !== requested.origin;
}

function createTransportError(url, nativeMessage) {
  return new ApiError(
    CERTIFICATE_ERROR.test(nativeMessage)
      ? 'CERTIFICATE_NOT_TRUSTED'
      : 'UNREACHABLE',
    `GET ${url} failed: ${nativeMessage}`,
  );
}
