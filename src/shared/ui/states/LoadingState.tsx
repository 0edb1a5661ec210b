import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { spacing } from '../../theme';
import { BlockMeter } from '../BlockMeter';

const BLOCK_COUNT = 5;
const STEP_INTERVAL_MS = 200;

/** Stays blank for its first step, so that a fast load does not flash. */
export function LoadingState(): ReactNode {
  const t = useTranslate(commonLocales);
  const [stepCount, setStepCount] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => setStepCount(count => count + 1), STEP_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy style={styles.root}>
      {stepCount > 0 && (
        <BlockMeter
          fraction={(stepCount % (BLOCK_COUNT + 1)) / BLOCK_COUNT}
          blockCount={BLOCK_COUNT}
          style={styles.meter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  meter: { width: 62, maxWidth: '100%' },
});
