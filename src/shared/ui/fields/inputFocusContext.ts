import { createContext } from 'react';
import type { View } from 'react-native';

/** In a sheet, a TextBox calls this with its box on focus, so that the scroll view can follow. */
export const InputFocusContext = createContext<((box: View | null) => void) | null>(null);
