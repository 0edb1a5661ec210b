import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { useStoreQuery } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  ButtonRow,
  EntranceView,
  Icon,
  Panel,
  QueryScreen,
  Screen,
  Text,
} from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import { findCorrespondentByKey, renameCorrespondent } from '../../model/correspondentRepository';
import { LETTERS_RESOURCE } from '../../model/letter';
import { CardIdentity } from '../CardIdentity';

export function CardSavedScreen({ publicKey }: { publicKey: string }): ReactNode {
  const t = useTranslate(lettersLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const query = useStoreQuery([LETTERS_RESOURCE, 'correspondent', publicKey], ({ database }) =>
    findCorrespondentByKey(database, publicKey),
  );
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={tCommon('done')} onPress={() => navigation.goBack()} />
      <Button
        label={t('showMyCard')}
        onPress={() => navigation.popTo('Letters', { tab: 'card' })}
      />
    </ButtonRow>
  );

  return (
    <QueryScreen title={t('cardSaved')} query={query}>
      {person => (
        <Screen title={t('cardSaved')} backButton="close" footer={footer}>
          <EntranceView style={styles.content}>
            <Panel style={styles.panel}>
              <Icon name="email-envelope-close" size={96} />
              <CardIdentity
                card={person}
                saveLabel={(database, label) => renameCorrespondent(database, person.id, label)}
              />
            </Panel>
            <Text variant="small" color="secondaryText" align="center">
              {t('cardSavedHint')}
            </Text>
          </EntranceView>
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  panel: { alignItems: 'center', padding: spacing.gutter },
});
