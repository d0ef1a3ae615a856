export { QcDocumentScreen } from './screens/QcDocumentScreen';
export { QcDocumentsScreen } from './screens/QcDocumentsScreen';
