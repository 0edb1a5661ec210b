import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../Avatar';
import { ClampedText } from '../ClampedText';
import { HighlightedText } from '../HighlightedText';
import { TouchableRow } from './TouchableRow';

interface PersonRowProps {
  name: string;
  /** One line under the name. It can be empty. */
  detail: string;
  searchText?: string;
  /** Decoration at the end of the row. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function PersonRow({
  name,
  detail,
  searchText,
  accessory,
  onPress,
}: PersonRowProps): ReactNode {
  return (
    <TouchableRow
      label={[name, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.root}
    >
      <Avatar name={name} />
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={2}>
          <HighlightedText text={name} searchText={searchText} />
        </ClampedText>
        {detail !== '' && (
          <ClampedText variant="metadata" color="secondaryText" numberOfLines={1}>
            <HighlightedText text={detail} searchText={searchText} />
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
