import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { createUser, setPassword } from '../../accounts/users.js';
import { redirectTo } from '../../web/urls.js';
import { rebindAdminSession } from '../adminSessions.js';
import { handleForm } from '../forms.js';
import {
  getMember,
  listMembers,
  setMemberActive,
  updateMember,
} from '../members.js';
import { renderAdminPage } from '../renderAdminPage.js';
import { newMemberSchema, passwordSchema, profileSchema } from '../schemas.js';
import { getSessionToken } from '../sessionCookie.js';

export default async function memberPages(app, { context: { db } }) {
  const memberRoute = {
    schema: { params: idParamsSchema },
    async preHandler(request) {
      request.member = await getMember(db, request.params.id);
    },
  };
  app.decorateRequest('member', null);

  function renderMemberPage(reply, templateName, form) {
    const { member } = reply.request;
    return renderAdminPage(db, reply, templateName, {
      member,
      values: member,
      ...form,
    });
  }

  function redirectToMember(reply, notice) {
    return redirectTo(
      reply,
      `/admin/members/${reply.request.member.id}?notice=${notice}`,
    );
  }

  app.get('/members', async (request, reply) =>
    renderAdminPage(db, reply, 'members', { members: await listMembers(db) }),
  );

  app.get('/members/new', (request, reply) =>
    renderAdminPage(db, reply, 'newMember'),
  );

  app.post('/members/new', (request, reply) =>
    handleForm(reply, {
      schema: newMemberSchema,
      renderForm: form => renderAdminPage(db, reply, 'newMember', form),
      async submit(fields) {
        await createUser(db, fields);
        return redirectTo(reply, '/admin/members?notice=memberAdded');
      },
    }),
  );

  app.get('/members/:id', memberRoute, (request, reply) =>
    renderMemberPage(reply, 'member'),
  );

  app.post('/members/:id', memberRoute, (request, reply) =>
    handleForm(reply, {
      schema: profileSchema,
      renderForm: form => renderMemberPage(reply, 'member', form),
      async submit(fields) {
        await updateMember(db, request.member.id, fields);
        return redirectToMember(reply, 'saved');
      },
    }),
  );

  app.post('/members/:id/password', memberRoute, (request, reply) =>
    handleForm(reply, {
      schema: passwordSchema,
      renderForm: ({ errors }) => renderMemberPage(reply, 'member', { errors }),
      async submit({ password }) {
        await setPassword(db, request.member.id, password);
        await rebindAdminSession(
          db,
          getSessionToken(request),
          request.member.id,
        );
        return redirectToMember(reply, 'passwordSet');
      },
    }),
  );

  app.get('/members/:id/deactivate', memberRoute, (request, reply) =>
    renderMemberPage(reply, 'deactivateMember'),
  );

  app.post('/members/:id/deactivate', memberRoute, (request, reply) =>
    handleForm(reply, {
      renderForm: form => renderMemberPage(reply, 'deactivateMember', form),
      async submit() {
        await setMemberActive(db, request.member.id, false);
        return redirectTo(reply, '/admin/members?notice=memberDeactivated');
      },
    }),
  );

  app.post('/members/:id/reactivate', memberRoute, async (request, reply) => {
    await setMemberActive(db, request.member.id, true);
    return redirectToMember(reply, 'memberReactivated');
  });
}
