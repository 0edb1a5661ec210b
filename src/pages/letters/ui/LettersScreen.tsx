import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { useOpenRoute, type ScreenProps } from '../../../shared/navigation';
import { Button, IconButton, Screen, SegmentedControl } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { buildNewLetterRoute } from '../model/letterRoutes';
import { LetterList } from './LetterList';
import { MyCardFooter, MyCardTab } from './MyCardTab';
import { OpenLetterButton } from './OpenLetterButton';
import { PeopleTab } from './PeopleTab';
import { ScanCardButton } from './ScanCardButton';

const TAB_NAMES = ['inbox', 'sent', 'people', 'card'] as const;

function WriteLetterButton(): ReactNode {
  const t = useTranslate(lettersLocales);
  const openRoute = useOpenRoute();
  return (
    <Button icon="pencil" label={t('write')} onPress={() => openRoute(buildNewLetterRoute())} />
  );
}

const TABS = {
  inbox: { content: <LetterList key="in" direction="in" />, footer: <OpenLetterButton /> },
  sent: { content: <LetterList key="out" direction="out" />, footer: <WriteLetterButton /> },
  people: { content: <PeopleTab />, footer: <ScanCardButton /> },
  card: { content: <MyCardTab />, footer: <MyCardFooter /> },
};

export default function LettersScreen({ navigation, route }: ScreenProps<'Letters'>): ReactNode {
  const t = useTranslate(lettersLocales);
  const openRoute = useOpenRoute();
  const selectedTab = route.params?.tab ?? 'inbox';
  return (
    <Screen
      title={t('title')}
      layout="fullBleed"
      actions={
        selectedTab === 'inbox' && (
          <IconButton
            icon="pencil"
            label={t('write')}
            onPress={() => openRoute(buildNewLetterRoute())}
          />
        )
      }
      subheader={
        <SegmentedControl
          role="tab"
          label={t('title')}
          values={TAB_NAMES}
          selectedValue={selectedTab}
          getLabel={tab => t(`tab.${tab}`)}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      footer={TABS[selectedTab].footer}
    >
      {TABS[selectedTab].content}
    </Screen>
  );
}
