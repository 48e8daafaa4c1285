import ipaddr from 'ipaddr.js';

// A name without a dot, or below a suffix that public DNS does not serve.
const LOCAL_HOSTNAME_PATTERN =
  /^[^.]+$|\.(local|localhost|localdomain|lan|home|home\.arpa|internal|fritz\.box)$/;

/** Returns whether the host of `url` cannot be reached from the internet. */
export function isHomeNetworkUrl(url) {
  const hostname = new URL(url).hostname.replace(/^\[|\]$|\.$/g, '');
  return ipaddr.isValid(hostname)
    ? ipaddr.process(hostname).range() !== 'unicast'
    : LOCAL_HOSTNAME_PATTERN.test(hostname);
}
