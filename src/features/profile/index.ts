export { BlockedDraftScreen } from './screens/BlockedDraftScreen';
export { OutboxItemScreen } from './screens/OutboxItemScreen';
export { ProfileEditorScreen } from './screens/ProfileEditorScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { RetainedCopiesScreen } from './screens/RetainedCopiesScreen';
export { RetainedCopyScreen } from './screens/RetainedCopyScreen';
