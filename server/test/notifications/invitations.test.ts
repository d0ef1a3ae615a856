import { describe, expect, it } from 'vitest';
import { sendQueuedMail } from '../../src/notifications/mailQueue.js';
import { createUser, expectError, generateEmail } from '../support/client.js';
import { advanceQueueTime, deliverMail, failDelivery, refuseDelivery } from '../support/mail.js';
import { createProjectFixture, createResource, listResources } from '../support/projects.js';
import { services } from '../support/testServer.js';

async function createInvitation(email = generateEmail()) {
  const fixture = await createProjectFixture();
  const { id } = await createResource(fixture.admin, '/members', {
    inviteEmail: email,
    role: 'supervisor',
  });
  return {
    ...fixture,
    email,
    memberPath: `/members/${id}`,
    resendPath: `/members/${id}/resend-invitation`,
  };
}

describe('an invitation e-mail', () => {
  it('names the inviter, the project, the role and the address', async () => {
    const { admin, email } = await createInvitation();
    await admin.patch('/me', { displayName: 'Helen Ward' });

    const [mail] = await deliverMail(email);

    expect(mail.text).toMatch(new RegExp(`Helen Ward.*Test Road.*supervisor.*${email}`, 's'));
  });

  it("is in the inviter's language for an address without an account", async () => {
    const { admin, email } = await createInvitation();
    await admin.patch('/me', { language: 'zh' });

    expect(await deliverMail(email)).toMatchObject([
      { subject: '邀请您加入 Kilopost 项目：Test Road' },
    ]);
  });

  it("is in the recipient's language for an address with an account", async () => {
    const recipient = await createUser();
    await recipient.patch('/me', { language: 'zh' });
    const { email } = await createInvitation(recipient.email);

    expect(await deliverMail(email)).toMatchObject([
      { subject: '邀请您加入 Kilopost 项目：Test Road' },
    ]);
  });

  it('keeps line breaks and markup in a project name as text', async () => {
    const { admin, project, email } = await createInvitation();
    await admin
      .put(`/projects/${project.id}`, { ...project, name: '<b>A</b>\r\nBcc: B' })
      .expect(200);

    const [mail] = await deliverMail(email);

    expect(mail.subject).toBe('You’re invited to <b>A</b> Bcc: B on Kilopost');
    expect(mail.html).toContain('&lt;b&gt;A&lt;/b&gt; Bcc: B');
  });

  it('is sent once by concurrent jobs', async () => {
    const { email } = await createInvitation();

    await Promise.all(Array.from({ length: 4 }, () => sendQueuedMail(services)));
    await advanceQueueTime(120);

    expect(await deliverMail(email)).toHaveLength(1);
  });

  it('is sent within an hour of the end of a day-long SMTP outage', async () => {
    const { email } = await createInvitation();

    for (let hour = 0; hour < 24; hour += 1) {
      await failDelivery(email);
      await advanceQueueTime(60);
    }

    expect(await deliverMail(email)).toHaveLength(1);
  });

  it('is not sent once the invitation is withdrawn', async () => {
    const { admin, email, memberPath } = await createInvitation();

    await admin.delete(memberPath).expect(204);

    expect(await deliverMail(email)).toEqual([]);
  });
});

describe('an invitation that the mail server refuses permanently', () => {
  async function findMember(admin, email) {
    return (await listResources(admin, '/members')).find(member => member.inviteEmail === email);
  }

  it('is not retried', async () => {
    const { email } = await createInvitation();

    await refuseDelivery(email);
    await advanceQueueTime(120);

    expect(await deliverMail(email)).toEqual([]);
  });

  it('is reported in the change feed', async () => {
    const { admin, project, email } = await createInvitation();
    const feedPath = `/projects/${project.id}/changes`;
    const { nextCursor } = (await admin.get(feedPath)).body;

    await refuseDelivery(email);

    expect((await admin.get(`${feedPath}?cursor=${nextCursor}`)).body.items).toMatchObject([
      { data: { inviteEmail: email, isInvitationUndeliverable: true } },
    ]);
  });

  it('is delivered after a resend', async () => {
    const { admin, email, resendPath } = await createInvitation();
    await refuseDelivery(email);

    await admin.post(resendPath).expect(204);
    await advanceQueueTime(1);

    expect(await deliverMail(email)).toHaveLength(1);
  });

  it.each([
    ['a resend', ({ admin, resendPath }) => admin.post(resendPath).expect(204)],
    ["the member's sign-in", ({ email }) => createUser(email)],
  ])('is no longer reported after %s', async (_description, applyChange) => {
    const invitation = await createInvitation();
    await refuseDelivery(invitation.email);

    await applyChange(invitation);

    const member = await findMember(invitation.admin, invitation.email);
    expect(member.isInvitationUndeliverable).toBe(false);
  });
});

describe('POST /members/:id/resend-invitation', () => {
  it('sends one more e-mail for repeated requests within a minute', async () => {
    const { admin, email, resendPath } = await createInvitation();

    for (let count = 0; count < 3; count += 1) {
      await deliverMail(email);
      await admin.post(resendPath).expect(204);
    }
    await advanceQueueTime(1);

    expect(await deliverMail(email)).toHaveLength(2);
  });

  it('returns 403 to a supervisor', async () => {
    const { supervisor, resendPath } = await createInvitation();

    expectError(await supervisor.post(resendPath), 403, 'forbidden');
  });

  it('returns 409 once the member has joined', async () => {
    const { admin, email, resendPath } = await createInvitation();
    await createUser(email);

    expectError(await admin.post(resendPath), 409, 'duplicate_member');
  });

  it('returns 422 once the invitation is withdrawn', async () => {
    const { admin, memberPath, resendPath } = await createInvitation();
    await admin.delete(memberPath);

    expectError(await admin.post(resendPath), 422, 'member_removed');
  });

  it('returns 422 in an archived project', async () => {
    const { admin, project, resendPath } = await createInvitation();
    await admin.put(`/projects/${project.id}`, { ...project, archived: true });

    expectError(await admin.post(resendPath), 422, 'project_archived');
  });
});
