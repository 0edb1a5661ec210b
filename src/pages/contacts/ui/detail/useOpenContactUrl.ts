import { useMutation } from '@tanstack/react-query';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { useToast } from '../../../../shared/ui';
import { contactsLocales } from '../../locales';

/** Returns a function that hands a URL to the phone's dialler, messages or mail app. */
export function useOpenContactUrl(): (url: string) => void {
  const t = useTranslate(contactsLocales);
  const { links } = useServices();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (url: string) => links.openUrl(url),
    onError: () => showToast({ message: t('noApp'), tone: 'error' }),
  }).mutate;
}
