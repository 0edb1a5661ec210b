import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../shared/services';
import { getFileUri } from './files/fileUri';

// Both platforms report a locked document by this message alone.
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password';

export function PdfView({
  ref,
  path,
  initialPageNumber,
  password,
  backgroundColor,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document whenever a native prop changes, so `page` stays constant.
  const [mountPageNumber] = useState(initialPageNumber);
  const pageNumberRef = useRef(initialPageNumber);

  useImperativeHandle(ref, () => ({ showPage: pageNumber => pdfRef.current?.setPage(pageNumber) }));

  function reportPage(pageNumber: number, pageCount: number): void {
    pageNumberRef.current = Math.min(pageNumber, pageCount);
    onPageChange(pageNumberRef.current, pageCount);
  }

  return (
    <Pdf
      key={password}
      ref={pdfRef}
      source={{ uri: getFileUri(path) }}
      page={mountPageNumber}
      password={password}
      style={{ flex: 1, backgroundColor }}
      // The default indicator is a download percentage.
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => reportPage(pageNumberRef.current, pageCount)}
      onPageChanged={reportPage}
      onPressLink={onLinkPress}
      onError={error =>
        onError(error.message.includes(PASSWORD_ERROR_MESSAGE) ? 'password' : 'damaged')
      }
    />
  );
}
