import { PHOTO_MAX_DIMENSION } from '../../../entities/note';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices, type PickedFile } from '../../../shared/services';
import { useConfirm, useToast } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

/** Returns a function that resolves with one photo, or with none after explaining a refusal. */
export function useTakePhoto(): () => Promise<PickedFile[]> {
  const t = useTranslate(noteBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const { permissions, photoPicker } = useServices();
  const { showToast } = useToast();
  const confirm = useConfirm();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cameraDeniedTitle'),
      message: t('cameraDeniedMessage'),
      confirmLabel: tCommon('openSettings'),
    });
    if (isConfirmed) await permissions.openSettings();
  }

  return async function takePhoto() {
    const status = await permissions.requestPermission('camera');
    if (status === 'granted') {
      const photo = await photoPicker.takePhoto({ maxDimension: PHOTO_MAX_DIMENSION });
      return photo ? [photo] : [];
    }
    if (status === 'unavailable') showToast({ message: t('cameraUnavailable'), tone: 'info' });
    else await offerSettings();
    return [];
  };
}
