export const passkeys = {
  title: 'Passkeys',
  summary: 'Sign in without waiting for a code',
  explanation: 'A passkey signs you in with your face, fingerprint or screen lock.',
  listHint:
    'A passkey signs you in with your face, fingerprint or screen lock. You can still sign in with a code.',
  sharedPhoneWarning:
    'Don’t add one on a shared phone. Anyone who can unlock it could sign in as you.',
  listTitle: 'Your passkeys · {{passkeyCount}}',
  emptyTitle: 'No passkeys yet',
  add: 'Add a passkey',
  added: 'Passkey added',
  alreadyAdded: 'This phone already has your passkey',
  addedOn: 'Added: {{date}}',
  lastUsed: 'Last used: {{date}}',
  neverUsed: 'Not used yet',
  deviceFailure: 'This phone couldn’t use a passkey. Check that it has a screen lock.',
  offer: {
    title: 'Sign in faster next time',
    decline: 'Not now',
  },
  signIn: {
    separator: 'or',
    action: 'Use a passkey',
    noPasskey: 'This phone has no Kilopost passkey. Sign in with a code, then add one in Profile.',
    otherAccount: 'That passkey belongs to another account. Choose your own, or use a code.',
  },
  removal: {
    label: 'Remove passkey {{name}}',
    title: 'Remove this passkey?',
    message:
      'The passkey added on {{name}} will stop working. Phones that are already signed in stay signed in.',
    action: 'Remove passkey',
    done: 'Passkey removed',
  },
};
