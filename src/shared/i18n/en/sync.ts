export const sync = {
  states: {
    pending: 'Waiting to upload',
    failed: 'Upload refused',
    conflict: 'Changed by someone else',
    kept: 'Kept on this phone',
  },
  savedOffline: 'Saved. It will upload later.',
  offline: {
    title: 'You’re offline.',
    message: 'You can keep working.',
    records_one: '{{count}} record will upload later.',
    records_other: '{{count}} records will upload later.',
    changes_one: '{{count}} change will upload later.',
    changes_other: '{{count}} changes will upload later.',
  },
  expired: { title: 'Sign in again.', message: 'Your work is safe and uploads once you do.' },
  pullFailed: 'Couldn’t update.',
  downloading: 'Downloading the project’s history',
  conflict: {
    message:
      'This was updated on another device while you worked. Your version is kept in Profile.',
    yourText: 'Your text',
    reload: 'Reload',
  },
  autosave: {
    idle: 'Saves on this phone as you type',
    justNow: 'Saved on this phone just now',
    savedAt: 'Saved on this phone at {{time}}',
    failed: 'Not saved.',
  },
};
