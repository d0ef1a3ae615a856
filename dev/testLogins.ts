interface TestLogin {
  email: string;
  name: string;
  description: string;
}

/** The accounts that the server's dev entry seeds. */
export const TEST_LOGINS: TestLogin[] = [
  { email: 'contractor@example.com', name: 'Chen Jun', description: 'Contractor' },
  { email: 'supervisor@example.com', name: 'Maya Okafor', description: 'Supervisor' },
  { email: 'admin@example.com', name: 'Helen Ward', description: 'Admin' },
];

/** The query parameter of a link that signs in without a code. */
export const SIGN_IN_PARAMETER = 'signInAs';
