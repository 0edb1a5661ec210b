import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { Toolbar, ToolbarButton, useConfirm, useToast } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { deletePage, rotatePage, setPagesFilter } from '../../model/pageRepository';
import type { ScanPage } from '../../model/scan';
import { useChangeDraft } from '../../model/scanQueries';

interface PageToolbarProps {
  pages: ScanPage[];
  pageIndex: number;
  onShowPage: (pageIndex: number) => void;
}

export function PageToolbar({ pages, pageIndex, onShowPage }: PageToolbarProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { mutate: changeDraft } = useChangeDraft();
  const { id: pageId, filter } = pages[pageIndex];

  function applyFilterToAll(): void {
    const message = t('appliedToAll', { filter: t(`filter.${filter}`) });
    changeDraft(transaction => setPagesFilter(transaction, pages, filter), {
      onSuccess: () => showToast({ message }),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletePageTitle', { number: pageIndex + 1 }),
      message: t('deletePageMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onShowPage(pageIndex === pages.length - 1 ? pageIndex - 1 : pageIndex + 1);
    changeDraft(transaction => deletePage(transaction, pageId));
  }

  return (
    <Toolbar>
      <ToolbarButton
        icon="crop"
        label={t('crop')}
        onPress={() => navigation.navigate('ScannerCrop', { pageId })}
      />
      <ToolbarButton
        icon="redo"
        label={t('rotate')}
        onPress={() => changeDraft(transaction => rotatePage(transaction, pageId))}
      />
      <ToolbarButton
        icon="camera"
        label={t('retake')}
        onPress={() => navigation.push('ScannerCapture', { retakePageId: pageId })}
      />
      <ToolbarButton
        icon="copy"
        label={t('applyAll')}
        isDisabled={pages.length === 1}
        onPress={applyFilterToAll}
      />
      <ToolbarButton icon="trash" label={tCommon('delete')} onPress={confirmDeletion} />
    </Toolbar>
  );
}
