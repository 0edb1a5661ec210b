import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { radii, spacing } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { PHASES } from '../../model/phases';
import { usePhaseStyles } from './usePhaseStyles';

export function PhaseLegend(): ReactNode {
  const t = useTranslate(periodLocales);
  const phaseStyles = usePhaseStyles();
  return (
    <View aria-hidden style={styles.root}>
      {PHASES.map(phase => (
        <View key={phase} style={styles.entry}>
          <View style={[styles.swatch, phaseStyles[phase]]} />
          <Text variant="metadata" color="secondaryText">
            {t(`phase.${phase}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 16, height: 16, borderRadius: radii.thumbnail },
});
