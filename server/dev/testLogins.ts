export interface TestLogin {
  email: string;
  displayName: string;
  organisation: string;
}

export const TEST_LOGINS = {
  admin: {
    email: 'admin@example.com',
    displayName: 'Helen Ward',
    organisation: 'Qingshan Expressway Company',
  },
  contractor: {
    email: 'contractor@example.com',
    displayName: 'Chen Jun',
    organisation: 'Northline Road and Bridge',
  },
  supervisor: {
    email: 'supervisor@example.com',
    displayName: 'Maya Okafor',
    organisation: 'Meridian Supervision',
  },
  secondContractor: {
    email: 'contractor2@example.com',
    displayName: 'Priya Nair',
    organisation: 'Northline Road and Bridge',
  },
  secondSupervisor: {
    email: 'supervisor2@example.com',
    displayName: 'Tomas Berg',
    organisation: 'Meridian Supervision',
  },
  adminWithoutProjects: {
    email: 'admin2@example.com',
    displayName: 'Daniel Reyes',
    organisation: 'Lakeside Highways',
  },
} satisfies Record<string, TestLogin>;

export type LoginName = keyof typeof TEST_LOGINS;

export const PROJECT_CREATOR_EMAILS = [
  TEST_LOGINS.admin.email,
  TEST_LOGINS.adminWithoutProjects.email,
];
