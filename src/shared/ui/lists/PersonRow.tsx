import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../Avatar';
import { ClampedText } from '../ClampedText';
import { TouchableRow } from './TouchableRow';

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
    <TouchableRow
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
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', paddingVertical: 6 },
  labels: { flex: 1 },
});
