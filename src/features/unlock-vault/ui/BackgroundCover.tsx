import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../shared/services';

/** Hides `children` in the background, so that no frame shows them before the relock check. */
export function BackgroundCover({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>): ReactNode {
  const { appLifecycle } = useServices();
  const [isHidden, setIsHidden] = useState(false);
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state !== 'inactive') setIsHidden(state === 'background');
      }),
    [appLifecycle],
  );
  return (
    <View collapsable={false} style={[styles.root, isEnabled && isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 }, hidden: { opacity: 0 } });
