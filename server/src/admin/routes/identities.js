import { idParamsSchema, idSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { createUser } from '../../accounts/users.js';
import { withTransaction } from '../../database/transaction.js';
import {
  deleteIdentity,
  getPendingIdentity,
  linkIdentity,
  rejectIdentity,
} from '../../sso/identities.js';
import { redirectTo } from '../../web/urls.js';
import { handleForm } from '../forms.js';
import { getMember, listMembers } from '../members.js';
import { renderAdminPage } from '../renderAdminPage.js';
import { namesSchema } from '../schemas.js';

const schema = { params: idParamsSchema };
const linkSchema = { ...schema, body: z.object({ userId: idSchema }) };

export default async function identityPages(app, { context: { db } }) {
  async function renderIdentityPage(reply, form) {
    const identity = await getPendingIdentity(db, reply.request.params.id);
    const members = await listMembers(db);
    return renderAdminPage(db, reply, 'identity', {
      identity,
      members: members.filter(member => !member.isDeactivated),
      values: identity,
      ...form,
    });
  }

  /** Calls `applyDecision(client, identity)` while the identity is locked and still pending. */
  async function reviewIdentity(reply, notice, applyDecision) {
    await withTransaction(db, async client =>
      applyDecision(
        client,
        await getPendingIdentity(client, reply.request.params.id),
      ),
    );
    return redirectTo(reply, `/admin/sso?notice=${notice}`);
  }

  app.get('/sso/identities/:id', { schema }, (request, reply) =>
    renderIdentityPage(reply),
  );

  app.post('/sso/identities/:id/approve', { schema }, (request, reply) =>
    handleForm(reply, {
      schema: namesSchema,
      renderForm: form => renderIdentityPage(reply, form),
      submit: fields =>
        reviewIdentity(reply, 'identityLinked', async (client, identity) => {
          const user = await createUser(client, fields);
          await linkIdentity(client, { ...identity, userId: user.id });
        }),
    }),
  );

  app.post(
    '/sso/identities/:id/link',
    { schema: linkSchema },
    (request, reply) =>
      reviewIdentity(reply, 'identityLinked', async (client, identity) => {
        const member = await getMember(client, request.body.userId);
        await linkIdentity(client, { ...identity, userId: member.id });
      }),
  );

  app.post('/sso/identities/:id/reject', { schema }, (request, reply) =>
    reviewIdentity(reply, 'identityRejected', (client, identity) =>
      rejectIdentity(client, identity.id),
    ),
  );

  app.post('/sso/identities/:id/remove', { schema }, async (request, reply) => {
    await deleteIdentity(db, request.params.id);
    return redirectTo(reply, '/admin/sso?notice=identityRemoved');
  });
}
