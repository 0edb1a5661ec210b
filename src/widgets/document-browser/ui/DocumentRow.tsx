import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDisplayName, getDocumentFormat, type StoredDocument } from '../../../entities/document';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii } from '../../../shared/theme';
import { ActionRow, ClampedText, Icon, IconButton, MediaImage, Text } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { joinDetails } from '../model/joinDetails';
import type { DocumentSelection } from '../model/useDocumentSelection';

const ICON_BY_FORMAT = { pdf: 'file-text', image: 'image', other: 'file' } as const;

interface DocumentRowProps {
  document: StoredDocument;
  selection: DocumentSelection;
  onOpen: (document: StoredDocument) => void;
  onOpenMenu: (document: StoredDocument) => void;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  selection,
  onOpen,
  onOpenMenu,
}: DocumentRowProps): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const { formatFileSize, formatTimestamp } = useFormatter();
  const styles = useStyles();
  const { isSelecting } = selection;
  const isSelected = selection.isSelected(document);
  const name = getDisplayName(document);
  const details = [
    ...(document.pageCount === null ? [] : [t('pageCount', { count: document.pageCount })]),
    formatFileSize(document.sizeBytes),
    formatTimestamp(document.createdAt),
  ];

  return (
    <ActionRow
      {...selection.getItemProps(document, () => onOpen(document))}
      label={[name, ...details].join(', ')}
      action={
        !isSelecting && (
          <IconButton
            icon="more-vertical"
            color="secondaryText"
            label={t('actionsFor', { name })}
            onPress={() => onOpenMenu(document)}
          />
        )
      }
    >
      {document.thumbnailPath === null ? (
        <View style={[styles.thumbnail, styles.iconFrame]}>
          <Icon name={ICON_BY_FORMAT[getDocumentFormat(document.extension)]} />
        </View>
      ) : (
        <MediaImage path={document.thumbnailPath} style={[styles.thumbnail, styles.imageFrame]} />
      )}
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={2}>
          {name}
        </ClampedText>
        <Text variant="metadata" color="secondaryText">
          {joinDetails(details)}
        </Text>
      </View>
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkbox-on' : 'checkbox'}
          color={isSelected ? 'text' : 'secondaryText'}
        />
      )}
    </ActionRow>
  );
});

const useStyles = createStyleHook(colors => ({
  thumbnail: { width: 42, height: 58, borderRadius: radii.thumbnail },
  imageFrame: { borderWidth: 1, borderColor: colors.decoration },
  iconFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.strongFill },
  labels: { flex: 1 },
}));
