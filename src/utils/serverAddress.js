import ipaddr from 'ipaddr.js';
import { ApiError } from './errors';

const MAX_ADDRESS_LENGTH = 2048;
// Excludes 'carrierGradeNat' (100.64.0.0/10): with the VPN off, that range is
// the mobile carrier's network.
const HTTP_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SURROUNDING_PUNCTUATION = /^[\s<("'«“‘]+|[\s>)"'»”’.,;]+$/g;
// Phone keyboards insert a space after punctuation.
const SPACES_AROUND_SEPARATOR = /\s*([.:/])\s*/g;
const ADDRESS_PARTS =
  /^(?:([a-z]+):\/\/|(https?)(?::\/?|\/\/))?([^/?#]*)(.*)$/i;
const HOST_AND_PORT =
  /^(\[[\da-f:.]+\]|[\w\u00a1-\uffff-]+(?:\.[\w\u00a1-\uffff-]+)*\.?)(?::(\d+))?$/i;
const DECIMAL_IPV4 = /^\d{1,3}(\.\d{1,3}){3}$/;
// A pasted link to one of the server's own pages still identifies the server.
const SERVER_ROUTE_SUFFIX = /\/(admin(\/.*)?|api\/v1(\/.*)?|s\/[\w-]{16,}.*)$/;

/**
 * Turns an address as people type or paste it into a base URL without a
 * trailing slash. Without a scheme, a private IP means HTTP and any other host
 * means HTTPS. Throws ADDRESS_EMPTY, ADDRESS_INVALID or ADDRESS_NOT_HTTPS.
 */
export function parseServerAddress(text) {
  if (text.length > MAX_ADDRESS_LENGTH) {
    throw createInvalidError(`exceeds ${MAX_ADDRESS_LENGTH} characters`);
  }
  const address = cleanAddress(text);
  if (address === '') {
    throw new ApiError('ADDRESS_EMPTY', 'address is empty');
  }

  const { scheme, host, port, path } = splitAddress(address);
  const { hostname } = parseUrl(`https://${host}`);
  if (ipaddr.IPv4.isValid(hostname) && hostname !== host) {
    // The URL standard expands the incomplete 192.168.1 to 192.168.0.1.
    throw createInvalidError(`host ${host} is not four decimal octets`);
  }

  const isHttpAllowed = isPrivateIp(hostname);
  if (scheme === 'http' && !isHttpAllowed) {
    throw new ApiError(
      'ADDRESS_NOT_HTTPS',
      `scheme is http and hostname ${hostname} is not a private IP address`,
    );
  }

  const defaultScheme = isHttpAllowed && port !== '443' ? 'http' : 'https';
  const authority = port ? `${hostname}:${port}` : hostname;
  const url = parseUrl(`${scheme ?? defaultScheme}://${authority}${path}`);
  const pathPrefix = url.pathname
    .replace(/\/+/g, '/')
    .replace(SERVER_ROUTE_SUFFIX, '')
    .replace(/\/$/, '');
  return url.origin + pathPrefix;
}

function cleanAddress(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROUNDING_PUNCTUATION, '')
    .replace(SPACES_AROUND_SEPARATOR, '$1');
}

function splitAddress(address) {
  if (/\s/.test(address)) {
    throw createInvalidError('contains whitespace');
  }
  const [, fullScheme, mistypedScheme, authority, path] =
    address.match(ADDRESS_PARTS);
  const scheme = (fullScheme ?? mistypedScheme)?.toLowerCase();
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    throw createInvalidError(`scheme ${scheme} is not http or https`);
  }

  const match = (
    ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority
  ).match(HOST_AND_PORT);
  if (!match) {
    throw createInvalidError('has no valid host and port');
  }
  const [, host, port] = match;
  return { scheme, host: removeLeadingZeros(host.toLowerCase()), port, path };
}

// Routers print 192.168.001.010, whose octets the URL standard reads as octal.
function removeLeadingZeros(host) {
  return DECIMAL_IPV4.test(host) ? host.split('.').map(Number).join('.') : host;
}

function isPrivateIp(hostname) {
  const ip = hostname.replace(/^\[|\]$/g, '');
  return (
    ipaddr.isValid(ip) && HTTP_IP_RANGES.includes(ipaddr.process(ip).range())
  );
}

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    throw createInvalidError('is not a valid URL');
  }
}

function createInvalidError(reason) {
  return new ApiError('ADDRESS_INVALID', `address ${reason}`);
}
