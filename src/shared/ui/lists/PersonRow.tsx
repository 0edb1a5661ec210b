import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { ClampedText } from '../ClampedText';
import { Touchable } from '../controls/Touchable';

interface PersonRowProps {
  name: string;
  /** One line under the name. It can be empty. */
  detail: string;
  /** Decoration at the end of the row. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function PersonRow({ name, detail, accessory, onPress }: PersonRowProps): ReactNode {
  return (
    <Touchable
      label={[name, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.root}
    >
      <Avatar name={name} />
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={2}>
          {name}
        </ClampedText>
        {detail !== '' && (
          <ClampedText variant="metadata" color="secondaryText" numberOfLines={1}>
            {detail}
          </ClampedText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  labels: { flex: 1 },
});
