import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { useSetting } from '../../../../shared/storage';
import { ActionSheet, IconButton, OptionSheet } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { REST_OPTIONS_SECONDS, restSecondsSetting } from '../../model/session';

export function SessionMenu({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rest' | null>(null);
  const [restSeconds, setRestSeconds] = useSetting(restSecondsSetting);
  const formatRest = (seconds: number): string =>
    seconds > 0 ? formatDuration(seconds) : t('restOff');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={tCommon('more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('title')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'clock',
              label: t('restTimerValue', { value: formatRest(restSeconds) }),
              onPress: () => setOpenSheet('rest'),
            },
            { icon: 'trash', label: tCommon('discard'), isDestructive: true, onPress: onDiscard },
          ]}
        />
      )}
      {openSheet === 'rest' && (
        <OptionSheet
          title={t('restTimer')}
          values={REST_OPTIONS_SECONDS}
          selectedValue={restSeconds}
          getLabel={formatRest}
          onChange={setRestSeconds}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
