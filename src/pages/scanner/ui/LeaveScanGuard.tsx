import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { SqlExecutor } from '../../../shared/database';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, Dialog } from '../../../shared/ui';
import { scannerLocales } from '../locales';
import { useChangeDraft } from '../model/scanQueries';
import { discardDraft, discardUnchangedDraft } from '../model/scanRepository';
import { useIsTakingPhoto } from './capture/useCameraCapture';
import { useIsEntryRoute } from './scannerRoutes';

/**
 * Keeps a screen open until a photo in progress is stored, and asks before the user leaves Scanner
 * with unsaved pages. Each entry screen renders it.
 */
export function LeaveScanGuard(): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const isEntryRoute = useIsEntryRoute();
  const isTakingPhoto = useIsTakingPhoto();
  const { mutate: changeDraft } = useChangeDraft<boolean | void>();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  async function checkCanLeave(transaction: SqlExecutor): Promise<boolean> {
    return !isEntryRoute || discardUnchangedDraft(transaction);
  }

  usePreventRemove(isEntryRoute || isTakingPhoto, ({ data: { action } }) =>
    changeDraft(checkCanLeave, {
      onSettled: canLeave => (canLeave ? navigation.dispatch(action) : setLeaveAction(action)),
    }),
  );

  if (leaveAction === null) return null;
  const leaveScanner = (): void => navigation.dispatch(leaveAction);
  const closeDialog = (): void => setLeaveAction(null);
  return (
    <Dialog title={t('leaveTitle')} message={t('leaveMessage')} onClose={closeDialog}>
      <Button variant="secondary" label={tCommon('cancel')} onPress={closeDialog} />
      <Button
        variant="danger"
        label={tCommon('discard')}
        onPress={() => changeDraft(discardDraft, { onSuccess: leaveScanner })}
      />
      <Button label={t('keepForLater')} onPress={leaveScanner} />
    </Dialog>
  );
}
