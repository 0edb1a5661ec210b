import { useEffect, type ReactNode } from 'react';
import { PinGate } from '../../../features/unlock-vault';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  LoadErrorState,
  LoadingState,
  MessageState,
  Screen,
  useConfirm,
} from '../../../shared/ui';
import { scannerLocales } from '../locales';
import { useChangeDraft } from '../model/scanQueries';
import { discardDraft, reopenScan } from '../model/scanRepository';

/** Opens a saved scan in Review, unless another scan is in progress. */
function ReopenContent({ navigation, route }: ScreenProps<'ScannerReopen'>): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const { documentId } = route.params;
  const { mutate: changeDraft, data: isReopened, isError, isPending } = useChangeDraft<boolean>();

  useEffect(
    () => changeDraft(transaction => reopenScan(transaction, documentId)),
    [changeDraft, documentId],
  );
  useEffect(() => {
    if (isReopened) navigation.replace('ScannerReview');
  }, [isReopened, navigation]);

  async function replaceDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discardDraftTitle'),
      message: t('discardDraftMessage'),
      confirmLabel: tCommon('discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    changeDraft(async transaction => {
      await discardDraft(transaction);
      return reopenScan(transaction, documentId);
    });
  }

  return (
    <Screen title={t('title')} layout="fullBleed">
      {isPending && <LoadingState />}
      {isError && <LoadErrorState />}
      {isReopened === false && (
        <MessageState icon="scanner" message={t('otherDraft')}>
          <Button label={t('resume')} onPress={() => navigation.replace('ScannerReview')} />
          <Button variant="danger" label={tCommon('discard')} onPress={replaceDraft} />
        </MessageState>
      )}
    </Screen>
  );
}

export default function ReopenScreen(props: ScreenProps<'ScannerReopen'>): ReactNode {
  const t = useTranslate(scannerLocales);
  return (
    <PinGate title={t('title')} icon="scanner">
      <ReopenContent {...props} />
    </PinGate>
  );
}
