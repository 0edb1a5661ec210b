import type { ReactNode } from 'react';
import { Toolbar, ToolbarButton, type SheetAction } from '../../../shared/ui';

export function ActionToolbar({ actions }: { actions: SheetAction[] }): ReactNode {
  return (
    <Toolbar>
      {actions.map(({ icon, label, onPress }) => (
        <ToolbarButton key={label} icon={icon} label={label} onPress={onPress} />
      ))}
    </Toolbar>
  );
}
