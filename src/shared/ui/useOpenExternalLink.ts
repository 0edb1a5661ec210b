import { useMutation } from '@tanstack/react-query';
import { commonLocales, useTranslate } from '../i18n';
import { useServices } from '../services';
import { useConfirm } from './overlays/ConfirmProvider';

// Other schemes would let a document start an action in any installed app.
const ALLOWED_SCHEME = /^(https?|mailto):/i;

/** Returns a function that opens a link from a document, after the user has seen its address. */
export function useOpenExternalLink(): (url: string) => void {
  const t = useTranslate(commonLocales);
  const { links } = useServices();
  const confirm = useConfirm();
  return useMutation({
    async mutationFn(url: string) {
      if (!ALLOWED_SCHEME.test(url)) return;
      if (await confirm({ title: t('openLinkTitle'), message: url, confirmLabel: t('open') })) {
        await links.openUrl(url);
      }
    },
  }).mutate;
}
