import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const props = {
  path: '/data/scan.pdf',
  initialPageNumber: 5,
  backgroundColor: '#FFFFFF',
  onPageChange: jest.fn(),
  onLinkPress: jest.fn(),
  onError: jest.fn(),
};

function getNativeProps() {
  return jest.mocked(Pdf).mock.lastCall[0];
}

it.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/data/password.pdf', 'damaged'],
])('maps the error "%s" to %s', (message, expected) => {
  render(<PdfView {...props} />);
  getNativeProps().onError(new Error(message));
  expect(props.onError).toHaveBeenLastCalledWith(expected);
});

it.each([
  [9, 5],
  [3, 3],
])('reports a document of %i pages as loaded at page %i', (pageCount, expected) => {
  render(<PdfView {...props} />);
  getNativeProps().onLoadComplete(pageCount);
  expect(props.onPageChange).toHaveBeenLastCalledWith(expected, pageCount);
});

it('ignores a later initialPageNumber', () => {
  render(<PdfView {...props} />).rerender(<PdfView {...props} initialPageNumber={6} />);
  expect(getNativeProps().page).toBe(5);
});
