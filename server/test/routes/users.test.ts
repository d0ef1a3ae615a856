import { describe, expect, it } from 'vitest';
import { createUser, expectFieldErrors, generateEmail } from '../support/client.js';
import { createProjectCreator } from '../support/projects.js';

describe('/me', () => {
  it('reports that an address in ADMIN_EMAILS may create projects', async () => {
    const creator = await createProjectCreator();

    expect((await creator.get('/me')).body.canCreateProjects).toBe(true);
  });

  it('changes only the fields that a PATCH names', async () => {
    const user = await createUser();
    await user.patch('/me', { displayName: ' 陈军 ', organisation: 'Northline' });

    const response = await user.patch('/me', { language: 'zh', isDigestEnabled: false });

    expect(response.body).toMatchObject({
      displayName: '陈军',
      organisation: 'Northline',
      language: 'zh',
      isDigestEnabled: false,
    });
  });

  it('ignores server-owned fields', async () => {
    const user = await createUser();

    const response = await user.patch('/me', { canCreateProjects: true, email: generateEmail() });

    expect(response.body).toMatchObject({ canCreateProjects: false, email: user.email });
  });

  it('refuses a blank displayName', async () => {
    const user = await createUser();

    expectFieldErrors(await user.patch('/me', { displayName: ' ' }), 'displayName');
  });
});
