import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSavePdfPosition, type StoredDocument } from '../../../entities/document';
import { useTranslate } from '../../../shared/i18n';
import { useAutosave } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { PdfReader, Text } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { NO_BREAK_SPACE } from '../model/joinDetails';

/** A PDF that opens at the page where it was last left. */
export function PdfContent({ document }: { document: StoredDocument }): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const [initialPageNumber] = useState(Number(document.lastPosition ?? 1));
  const [position, setPosition] = useState<{ number: number; total: number } | null>(null);
  // A fling passes many pages, and each save in the Vault encrypts all of its rows.
  const scheduleSave = useAutosave(useSavePdfPosition().mutate);

  function changePage(pageNumber: number, pageCount: number): void {
    setPosition({ number: pageNumber, total: pageCount });
    scheduleSave({ id: document.id, pageNumber, pageCount });
  }

  return (
    <>
      <PdfReader
        path={document.path}
        initialPageNumber={initialPageNumber}
        onPageChange={changePage}
      />
      <Text variant="metadata" color="secondaryText" align="center" style={styles.position}>
        {position ? t('pagePosition', position) : NO_BREAK_SPACE}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ position: { paddingVertical: spacing.sm } });
