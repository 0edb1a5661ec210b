import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useOpenRoute, type RouteTarget } from '../../../shared/navigation';
import { usePlayHaptic, useToast } from '../../../shared/ui';
import { importFilesLocales } from '../locales';

/** Returns a function that shows "Saved to `destination`". Only a tap on it opens `target`. */
export function useSavedToast(): (destination: string, target: RouteTarget) => void {
  const t = useTranslate(importFilesLocales);
  const tCommon = useTranslate(commonLocales);
  const { showToast } = useToast();
  const openRoute = useOpenRoute();
  const playHaptic = usePlayHaptic();
  return (destination, target) => {
    playHaptic('success');
    showToast({
      message: t('savedTo', { destination }),
      action: { label: tCommon('open'), onPress: () => openRoute(target) },
    });
  };
}
