import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { splitExtension } from '../../../shared/lib';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { ClampedText, Icon, Text } from '../../../shared/ui';
import { backupLocales } from '../locales';
import type { BackupFile } from '../model/backupFormat';

/** Shows no size, because a size that the visible data cannot explain hints at layers. */
export function BackupFileSummary({ file }: { file: BackupFile }): ReactNode {
  const t = useTranslate(backupLocales);
  const styles = useStyles();
  return (
    <View accessible style={styles.root}>
      <View style={styles.badge}>
        <Icon name="save" />
      </View>
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={3}>
          {splitExtension(file.name).stem}
        </ClampedText>
        <Text variant="metadata" color="secondaryText">
          {t('introTitle')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.fill },
  labels: { flex: 1 },
}));
