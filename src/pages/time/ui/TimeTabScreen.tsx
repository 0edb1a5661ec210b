import type { ComponentProps, ReactNode } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { defineSetting, useSetting } from '../../../shared/storage';
import { Screen, SegmentedControl } from '../../../shared/ui';
import { timeLocales } from '../locales';

const TABS = ['timer', 'interval', 'stopwatch', 'alarms'] as const;

type Tab = (typeof TABS)[number];

export const lastTabSetting = defineSetting('time.lastTab', z.enum(TABS), 'timer');

/** The header and the tabs, around one tab's content and buttons. */
export function TimeTabScreen({
  tab,
  ...screenProps
}: ComponentProps<typeof Screen> & { tab: Tab }): ReactNode {
  const t = useTranslate(timeLocales);
  const navigation = useAppNavigation();
  const [, setLastTab] = useSetting(lastTabSetting);

  function selectTab(selectedTab: Tab): void {
    navigation.setParams({ tab: selectedTab });
    setLastTab(selectedTab);
  }

  const tabs = (
    <SegmentedControl
      role="tab"
      label={t('title')}
      values={TABS}
      selectedValue={tab}
      getLabel={value => t(`tab.${value}`)}
      onChange={selectTab}
    />
  );
  return <Screen {...screenProps} title={t('title')} subheader={tabs} />;
}
