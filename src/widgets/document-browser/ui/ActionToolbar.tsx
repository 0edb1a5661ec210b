import partition from 'lodash-es/partition';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { ActionSheet, Toolbar, ToolbarButton, type SheetAction } from '../../../shared/ui';

// Five labels need this window width, in text-scaled points, in the longer languages.
const MIN_WIDTH_FOR_ALL_ACTIONS = 390;
const MAX_NARROW_BUTTON_COUNT = 4;

export interface DocumentAction extends SheetAction {
  /** Replaces `label` in a toolbar. */
  shortLabel?: string;
  /** A narrow toolbar moves it into a menu. */
  isSecondary?: boolean;
}

export function ActionToolbar({ actions }: { actions: DocumentAction[] }): ReactNode {
  const t = useTranslate(commonLocales);
  const { width, fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu =
    width / fontScale < MIN_WIDTH_FOR_ALL_ACTIONS && actions.length > MAX_NARROW_BUTTON_COUNT;
  const [menuActions, buttonActions] = partition(actions, action => hasMenu && action.isSecondary);
  return (
    <Toolbar>
      {buttonActions.map(({ icon, label, shortLabel = label, onPress }) => (
        <ToolbarButton key={label} icon={icon} label={shortLabel} onPress={onPress} />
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
