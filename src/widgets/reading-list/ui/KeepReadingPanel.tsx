import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingItem } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { sizes, spacing } from '../../../shared/theme';
import {
  BlockMeter,
  ClampedText,
  Icon,
  Panel,
  Text,
  Touchable,
  useIsLargeText,
  type IconName,
} from '../../../shared/ui';
import { readingListLocales } from '../locales';
import { useReadingStatus } from '../model/useReadingStatus';

interface KeepReadingPanelProps {
  item: ReadingItem;
  icon: IconName;
  onPress: () => void;
}

export function KeepReadingPanel({ item, icon, onPress }: KeepReadingPanelProps): ReactNode {
  const t = useTranslate(readingListLocales);
  const isLargeText = useIsLargeText();
  const status = useReadingStatus(item);
  return (
    <Touchable
      label={[t('keepReading'), item.title, status].join(', ')}
      onPress={onPress}
      style={styles.root}
    >
      <Panel style={styles.panel}>
        {!isLargeText && <Icon name={icon} size={48} />}
        <View style={styles.labels}>
          <Text variant="sectionLabel" color="secondaryText">
            {`${t('keepReading')}\u00a0· ${status}`}
          </Text>
          <ClampedText variant="rowTitle" numberOfLines={2}>
            {item.title}
          </ClampedText>
          <BlockMeter
            fraction={item.progress ?? 0}
            blockCount={20}
            blockHeight={6}
            style={styles.meter}
          />
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  root: { marginTop: spacing.xs, marginRight: sizes.shadowOffset, marginBottom: spacing.sm },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1 },
  meter: { marginTop: spacing.sm },
});
