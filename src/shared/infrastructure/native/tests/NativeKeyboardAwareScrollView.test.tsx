import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { NativeKeyboardAwareScrollView } from '../NativeKeyboardAwareScrollView';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
}));

it.each([
  [390, 844, 88],
  [844, 390, 12],
])('in a %i × %i window, keeps a field %i above the keyboard', (width, height, expectedOffset) => {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

  render(<NativeKeyboardAwareScrollView />);

  expect(screen.root).toHaveProp('bottomOffset', expectedOffset);
});
