import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useTools } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Icon, Text, ToolCell, ToolGrid } from '../../../shared/ui';
import { lifetimeLocales } from '../locales';

const BENEFIT_KEYS = ['noSubscription', 'worksOffline', 'otherPhones'] as const;
// At this scale, the heading is still larger than the largest body text.
const MAX_HEADING_FONT_SCALE = 1.4;

interface LifetimeSummaryProps {
  heading: string;
  highlightedToolId?: string;
  /** Shown under the heading. */
  children?: ReactNode;
}

export function LifetimeSummary({
  heading,
  highlightedToolId,
  children,
}: LifetimeSummaryProps): ReactNode {
  const t = useTranslate(lifetimeLocales);
  const paidTools = useTools().filter(tool => tool.isPaid);
  return (
    <View style={styles.root}>
      <Text variant="heading" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE} style={styles.heading}>
        {heading}
      </Text>
      {children}
      <ToolGrid>
        {paidTools.map(tool => (
          <ToolCell key={tool.id} tool={tool} isHighlighted={tool.id === highlightedToolId} />
        ))}
      </ToolGrid>
      <View style={styles.benefits}>
        {BENEFIT_KEYS.map(key => (
          <View key={key} style={styles.benefit}>
            <Icon name="check" size={20} />
            <Text variant="small" style={styles.benefitText}>
              {t(key)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.xl },
  heading: { lineHeight: 32 },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.md },
  benefitText: { flex: 1 },
});
