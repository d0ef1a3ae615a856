import '../../i18n/language';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextBox } from '..';

it('replaces a pasted line break with a space in a wrapping line', () => {
  const onChangeText = jest.fn();
  render(<TextBox isWrapping label="Title" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Pier 3\r\ncolumn 1');

  expect(onChangeText).toHaveBeenCalledWith('Pier 3 column 1');
});

it('keeps a line break in multiline text', () => {
  const onChangeText = jest.fn();
  render(<TextBox multiline label="Description" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Description'), 'Poured.\nCured.');

  expect(onChangeText).toHaveBeenCalledWith('Poured.\nCured.');
});
