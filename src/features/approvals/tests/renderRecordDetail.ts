import { createPhone, type ProjectFixture, renderApp, type TestUser } from '../../../../test';

/** Opens the record on a new phone of `user`. */
export async function renderRecordDetail(
  { server, projectId }: ProjectFixture,
  user: TestUser,
  { id }: { id: string },
) {
  const phone = createPhone(server, user);
  const params = { projectId, recordId: id };
  return { phone, params, app: await renderApp(phone, 'RecordDetail', params) };
}
