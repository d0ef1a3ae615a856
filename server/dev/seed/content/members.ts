import { TEST_LOGINS } from '../../testLogins.js';
import type { ProjectPlan } from '../planning/plans.js';

export const SITE_MEMBERS: ProjectPlan['members'] = [
  { inviteEmail: TEST_LOGINS.contractor.email, role: 'contractor' },
  { inviteEmail: TEST_LOGINS.supervisor.email, role: 'supervisor' },
  { inviteEmail: TEST_LOGINS.secondContractor.email, role: 'contractor' },
  { inviteEmail: TEST_LOGINS.secondSupervisor.email, role: 'supervisor' },
];
