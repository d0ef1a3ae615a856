import type { ComponentType, Ref } from 'react';
import type { KeyboardAvoidingViewProps, ScrollView, ScrollViewProps } from 'react-native';

export interface DateTimeDialogProps {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'datetime';
  /** Read when the dialog opens. */
  initialDate: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  /** Called after `onSelect`, and on cancellation. */
  onClose: () => void;
}

export interface PdfViewProps {
  /** From `FileStore.getUri`. */
  uri: string;
  /** The page to show, from 1. */
  pageNumber: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onError: (cause: 'passwordProtected' | 'unreadable') => void;
}

export interface KeyboardAwareScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Components that wrap a native view. */
export interface PlatformViews {
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  /** Fills its parent with one page at a time, with pinch-zoom. */
  PdfView: ComponentType<PdfViewProps>;
  /** Works in a Modal too. On Android, React Native's own observes only the main window. */
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  KeyboardAwareScrollView: ComponentType<KeyboardAwareScrollViewProps>;
}
