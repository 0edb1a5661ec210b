import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSavePdfPosition, type StoredDocument } from '../../../entities/document';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { PdfReader, Text } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';

/** A PDF that opens at the page where it was last left. */
export function PdfContent({ document }: { document: StoredDocument }): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const [initialPageNumber] = useState(Number(document.lastPosition ?? 1));
  const { mutate: savePosition, variables: position } = useSavePdfPosition();
  return (
    <>
      <PdfReader
        path={document.path}
        initialPageNumber={initialPageNumber}
        onPageChange={(pageNumber, pageCount) =>
          savePosition({ id: document.id, pageNumber, pageCount })
        }
      />
      {position && (
        <Text variant="metadata" color="secondaryText" align="center" style={styles.position}>
          {t('pagePosition', { number: position.pageNumber, total: position.pageCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ position: { paddingVertical: spacing.sm } });
