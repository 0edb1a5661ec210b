import partition from 'lodash-es/partition';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { ActionSheet, Toolbar, ToolbarButton } from '../../../shared/ui';
import type { DocumentAction } from './useDocumentActions';

// Five labels need this window width in the longer languages.
const MIN_WIDTH_FOR_ALL_ACTIONS = 390;
const MAX_NARROW_BUTTON_COUNT = 4;

export function ActionToolbar({ actions }: { actions: DocumentAction[] }): ReactNode {
  const t = useTranslate(commonLocales);
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = width < MIN_WIDTH_FOR_ALL_ACTIONS && actions.length > MAX_NARROW_BUTTON_COUNT;
  const [menuActions, buttonActions] = partition(actions, action => hasMenu && action.isSecondary);
  return (
    <Toolbar>
      {buttonActions.map(({ icon, label, onPress }) => (
        <ToolbarButton key={label} icon={icon} label={label} onPress={onPress} />
      ))}
      {hasMenu && (
        <ToolbarButton icon="more-vertical" label={t('more')} onPress={() => setIsMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <ActionSheet title={t('more')} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Toolbar>
  );
}
