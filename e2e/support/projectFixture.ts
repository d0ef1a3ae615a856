import { randomUUID } from 'node:crypto';

import type { Role } from '../../src/shared/domain/models';
import { createApiUser, generateEmail } from './ApiUser';

const CONTRACTOR_ORG = 'Valley Civil Works';
const SUPERVISOR_ORG = 'Keystone Supervision';

/** Creates "Valley Road" with three new users, who belong to no other project. It has no work items. */
export async function createEmptyProjectFixture() {
  const admin = await createApiUser('Alice Moreau', { canCreateProjects: true });
  const project = await admin.saveResource('projects', {
    name: 'Valley Road',
    code: `VR-${randomUUID().slice(0, 6).toUpperCase()}`,
    startStake: 'K0+000',
    endStake: 'K5+000',
    contractorOrg: CONTRACTOR_ORG,
    supervisorOrg: SUPERVISOR_ORG,
  });

  async function addMember(name: string, role: Role, organisation: string) {
    const email = generateEmail(name);
    await admin.saveResource('members', { projectId: project.id, inviteEmail: email, role });
    return createApiUser(name, { email, organisation });
  }

  const contractor = await addMember('Carlos Lima', 'contractor', CONTRACTOR_ORG);
  const supervisor = await addMember('Sara Novak', 'supervisor', SUPERVISOR_ORG);
  return { project, admin, contractor, supervisor };
}

/** Adds the work item Subgrade › Earthworks › Earth fill, K1+000 to K2+000, to an empty project. */
export async function createProjectFixture() {
  const fixture = await createEmptyProjectFixture();
  const commonFields = { projectId: fixture.project.id, stakeFrom: 'K1+000', stakeTo: 'K2+000' };
  const unit = await fixture.admin.saveResource('work-items', {
    ...commonFields,
    level: 'unit',
    name: 'Subgrade',
  });
  const subunit = await fixture.admin.saveResource('work-items', {
    ...commonFields,
    level: 'subunit',
    parentId: unit.id,
    name: 'Earthworks',
  });
  const workItem = await fixture.admin.saveResource('work-items', {
    ...commonFields,
    level: 'item',
    parentId: subunit.id,
    name: 'Earth fill',
    workProcess: 'Embankment fill',
  });
  return { ...fixture, unit, subunit, workItem };
}

export type ProjectFixture = Awaited<ReturnType<typeof createProjectFixture>>;
