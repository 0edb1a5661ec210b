import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { Button, MessageState, Screen } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

export function EmptyQueueScreen({ title }: { title: string }): ReactNode {
  const t = useTranslate(musicLocales);
  const navigation = useAppNavigation();
  return (
    <Screen title={title} layout="fullBleed">
      <MessageState icon="music-vinyl-record" message={t('nothingPlaying')}>
        <Button label={t('openSongs')} onPress={() => navigation.popTo('Music')} />
      </MessageState>
    </Screen>
  );
}
