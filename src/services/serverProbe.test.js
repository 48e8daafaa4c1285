import { once } from 'node:events';
import { createServer } from 'node:https';
import { FakeXMLHttpRequest } from '../../test/fakes/XMLHttpRequest';
import { addCleanup } from '../../test/jest/cleanup';
import { createCertificate } from '../../test/support/certificate';
import { probeServer } from './serverProbe';

global.XMLHttpRequest = FakeXMLHttpRequest;

test('reports CERTIFICATE_NOT_TRUSTED for a server with a self-signed certificate', async () => {
  const server = createServer(createCertificate()).listen(0, '127.0.0.1');
  addCleanup(() => once(server.close(), 'close'));
  await once(server, 'listening');

  const probe = probeServer(`https://127.0.0.1:${server.address().port}`);

  await expect(probe).rejects.toMatchObject({
    code: 'CERTIFICATE_NOT_TRUSTED',
  });
});
