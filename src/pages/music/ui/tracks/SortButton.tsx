import { useState, type ReactNode } from 'react';
import { TRACK_SORT_ORDERS, type TrackSortOrder } from '../../../../entities/track';
import { useTranslate } from '../../../../shared/i18n';
import { useSetting, type SettingDefinition } from '../../../../shared/storage';
import { IconButton, OptionSheet } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

export function SortButton({ setting }: { setting: SettingDefinition<TrackSortOrder> }): ReactNode {
  const t = useTranslate(musicLocales);
  const [sortOrder, setSortOrder] = useSetting(setting);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort-vertical" label={t('sortBy')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('sortBy')}
          values={TRACK_SORT_ORDERS}
          selectedValue={sortOrder}
          getLabel={value => t(`sort.${value}`)}
          onChange={setSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
