import { Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { PlatformViews } from '../../application/ports/PlatformViews';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';
import { NativeKeyboardAwareScrollView } from './NativeKeyboardAwareScrollView';
import { NativePdfView } from './NativePdfView';

export const nativeViews: PlatformViews = {
  DateTimeDialog: Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog,
  KeyboardAvoidingView,
  KeyboardAwareScrollView: NativeKeyboardAwareScrollView,
  PdfView: NativePdfView,
};
