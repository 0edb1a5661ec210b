import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import type { GetExtraActions } from '../../../widgets/document-browser';
import { filesLocales } from '../locales';

export function useFileActions(): GetExtraActions {
  const t = useTranslate(filesLocales);
  const { navigate } = useAppNavigation();
  return documents => {
    if (documents.length !== 1 || documents[0].kind !== 'scan') return [];
    const onPress = (): void => navigate('ScannerReopen', { documentId: documents[0].id });
    return [{ icon: 'crop', label: t('editPages'), onPress }];
  };
}
