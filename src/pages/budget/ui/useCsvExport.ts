import { useMutation } from '@tanstack/react-query';
import { useTranslate } from '../../../shared/i18n';
import { buildFileName, encodeUtf8 } from '../../../shared/lib';
import { useServices } from '../../../shared/services';
import { createTemporaryDirectory, useDataStore } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { listEntries } from '../model/budgetRepository';
import { buildCsv } from '../model/buildCsv';
import type { MonthRange } from '../model/months';
import { useMoneyFormatter } from './useMoneyFormatter';

interface ExportRequest {
  range: MonthRange;
  /** Follows the tool's name in the file name. */
  nameSuffix?: string;
}

/** Returns a function that offers a range of months to the share sheet as a CSV file. */
export function useCsvExport(): (request: ExportRequest) => void {
  const t = useTranslate(budgetLocales);
  const { fileSystem, region, sharing } = useServices();
  const { database } = useDataStore();
  const { currencyCode } = useMoneyFormatter();
  const { showToast } = useToast();

  async function exportCsv({ range, nameSuffix = '' }: ExportRequest): Promise<void> {
    const entries = await listEntries(database, range);
    if (entries.length === 0) return showToast({ message: t('exportEmpty'), tone: 'info' });
    const csvText = buildCsv(entries, currencyCode, region.getSettings());
    const fileName = buildFileName(`${t('title')} ${nameSuffix}`.trim(), '.csv');
    const path = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
    await fileSystem.writeFile(path, encodeUtf8(csvText));
    await sharing.shareFiles([path]);
  }

  return useMutation({ mutationFn: exportCsv }).mutate;
}
