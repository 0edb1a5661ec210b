import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDisplayName, type StoredDocument } from '../../../entities/document';
import { useFormatter } from '../../../shared/i18n';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { Icon, MediaImage, Touchable } from '../../../shared/ui';
import type { DocumentSelection } from '../model/useDocumentSelection';

interface ImageTileProps {
  document: StoredDocument;
  selection: DocumentSelection;
  onOpen: (document: StoredDocument) => void;
}

export const ImageTile = memo(function ImageTile({
  document,
  selection,
  onOpen,
}: ImageTileProps): ReactNode {
  const { formatTimestamp } = useFormatter();
  const styles = useStyles();
  const isSelected = selection.isSelected(document);
  return (
    <Touchable
      {...selection.getItemProps(document, () => onOpen(document))}
      label={`${getDisplayName(document)}, ${formatTimestamp(document.createdAt)}`}
      style={[styles.root, isSelected && styles.selectedRoot]}
    >
      <MediaImage path={document.thumbnailPath ?? document.path} style={styles.image} />
      {selection.isSelecting && (
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && <Icon name="check" size={20} color="background" />}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  root: { aspectRatio: 1, borderRadius: radii.thumbnail },
  selectedRoot: { padding: spacing.md, backgroundColor: colors.strongFill },
  image: { flex: 1, borderRadius: radii.thumbnail },
  checkbox: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 24,
    height: 24,
    borderWidth: sizes.border,
    borderColor: colors.text,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  checkedBox: { backgroundColor: colors.text },
}));
