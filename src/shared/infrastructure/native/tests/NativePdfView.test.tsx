import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfView } from '../NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const setPage = jest.fn();
  const props = {
    uri: 'file:///a.pdf',
    pageNumber: 1,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfView {...props} />, { createNodeMock: () => ({ setPage }) });
  return { props, setPage };
}

it.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed.', 'unreadable'],
])('maps "%s" to %s', (message, expectedCause) => {
  const { props } = renderPdfView();

  fireEvent(screen.root, 'error', new Error(message));

  expect(props.onError).toHaveBeenCalledWith(expectedCause);
});

it('changes the page without changing a native prop', () => {
  const { props, setPage } = renderPdfView();

  screen.rerender(<NativePdfView {...props} pageNumber={3} />);

  expect(setPage).toHaveBeenCalledWith(3);
  expect(screen.root).toHaveProp('page', 1);
});

it('sends no command for a page that the user swiped to', () => {
  const { props, setPage } = renderPdfView();

  fireEvent(screen.root, 'pageChanged', 2);
  screen.rerender(<NativePdfView {...props} pageNumber={2} />);

  expect(setPage).not.toHaveBeenCalled();
});
