export { DrawingsScreen } from './screens/DrawingsScreen';
export { DrawingUploadScreen } from './screens/DrawingUploadScreen';
export { DrawingViewerScreen } from './screens/DrawingViewerScreen';
