import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { Button, Icon, Notice, Sheet, Text } from '../../../../shared/ui';
import { timeLocales } from '../../locales';

const LIMITS = [
  { name: 'sound', icon: 'bell-off' },
  { name: 'focus', icon: 'moon' },
  { name: 'repeats', icon: 'repeat' },
  { name: 'clock', icon: 'clock' },
] as const;

export function IosLimitsNotice(): ReactNode {
  const t = useTranslate(timeLocales);
  const tCommon = useTranslate(commonLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <View style={styles.root}>
      <Notice
        message={t('iosLimitsSummary')}
        action={{ label: t('learnMore'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet title={t('iosLimitsTitle')} onClose={closeSheet}>
          {LIMITS.map(({ name, icon }) => (
            <View key={name} style={styles.limit}>
              <Icon name={icon} />
              <Text style={styles.limitText}>{t(`iosLimit.${name}`)}</Text>
            </View>
          ))}
          <Button label={tCommon('ok')} onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { paddingTop: spacing.sm },
  limit: { flexDirection: 'row', gap: spacing.md },
  limitText: { flex: 1 },
});
