import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: SheetAction[];
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ icon, label, onPress, isDestructive }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            color={isDestructive ? 'danger' : 'text'}
            accessory={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
