import PdfThumbnail from 'react-native-pdf-thumbnail';

import { nativePdfThumbnailer } from '../nativePdfThumbnailer';

jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));

it('renders the page with index 0', async () => {
  jest.mocked(PdfThumbnail.generate).mockImplementation(async (_uri, pageIndex) => ({
    uri: `file:///cache/page-${pageIndex}.jpg`,
    width: 640,
    height: 452,
  }));

  expect(await nativePdfThumbnailer.renderFirstPage('file:///a.pdf')).toBe(
    'file:///cache/page-0.jpg',
  );
});

it('rejects for a file that the library cannot open', async () => {
  jest.mocked(PdfThumbnail.generate).mockRejectedValue(new Error('a.pdf requires a password'));

  await expect(nativePdfThumbnailer.renderFirstPage('file:///a.pdf')).rejects.toThrow('password');
});
