import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import type { GetExtraActions } from '../../../widgets/document-browser';
import { filesLocales } from '../locales';

export function useFileActions(): GetExtraActions {
  const t = useTranslate(filesLocales);
  const { navigate } = useAppNavigation();
  return ({ id, kind }) => {
    if (kind !== 'scan') return [];
    const onPress = (): void => navigate('ScannerReopen', { documentId: id });
    return [{ icon: 'crop', label: t('editPages'), onPress }];
  };
}
