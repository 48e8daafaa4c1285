import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the TLS options `{ key, cert }` of a self-signed certificate. */
export function createCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'homeroll-certificate-'));
  const keyPath = path.join(directory, 'key.pem');
  try {
    const cert = execFileSync(
      'openssl',
      [
        ...['req', '-x509', '-subj', '/CN=127.0.0.1', '-days', '1'],
        ...['-newkey', 'rsa:2048', '-nodes', '-keyout', keyPath],
      ],
      { stdio: 'pipe' },
    );
    return { key: readFileSync(keyPath), cert };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
