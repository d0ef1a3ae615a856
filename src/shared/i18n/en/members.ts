export const members = {
  title: 'Members',
  adminOnly: 'Only the project’s admin can manage its members.',
  search: 'Search name or e-mail',
  active: 'On the project · {{memberCount}}',
  invited: 'Invited · {{memberCount}}',
  invitedAs: '{{role}} · hasn’t joined yet',
  invitation: 'Invitation',
  ownName: '{{name}} (you)',
  empty: {
    title: 'Only you so far',
    hint: 'Invite the contractor’s inspectors and the supervising engineers.',
  },
  invite: {
    action: 'Invite',
    title: 'Invite a member',
    email: 'E-mail',
    emailHint: 'They join as soon as they sign in with this address.',
    submit: 'Send invitation',
    done: 'Invitation sent',
    resend: 'Resend invitation',
    resent: 'Invitation sent again',
  },
  undeliverable: {
    label: 'Not delivered',
    message:
      'Mail to {{email}} was refused. If the address is wrong, withdraw this invitation and send a new one.',
  },
  role: {
    label: 'Role',
    change: 'Change role',
    changed: 'Role changed',
    ownWarning: 'You’ll stop being an admin, and only another admin can change that back.',
    descriptions: {
      contractor: 'Submits records and answers instructions.',
      supervisor: 'Approves records, issues instructions, keeps the log.',
      admin: 'Manages members, work items and drawings.',
    },
  },
  lastAdmin: {
    title: 'You’re the only admin',
    message:
      'A project always needs an admin. Make another member an admin before you change your role or leave.',
  },
  removal: {
    member: {
      action: 'Remove from project',
      title: 'Remove {{name}}?',
      message: 'They lose access to this project. Their records and decisions stay.',
      done: 'Member removed',
    },
    invitation: {
      action: 'Withdraw invitation',
      title: 'Withdraw this invitation?',
      message: '{{name}} won’t be able to join. You can invite them again later.',
      done: 'Invitation withdrawn',
    },
    self: {
      action: 'Leave project',
      title: 'Leave this project?',
      message: 'You lose access to it until another admin invites you again.',
      done: 'You left the project',
    },
  },
};
