import { createContext } from 'react';
import type { View } from 'react-native';

/** A TextBox calls this with its box on focus, so that the scroll view around it can follow. */
export const InputFocusContext = createContext<((box: View | null) => void) | null>(null);
