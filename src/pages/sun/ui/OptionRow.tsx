import { useState, type ComponentProps, type ReactNode } from 'react';
import { ListRow, OptionSheet } from '../../../shared/ui';

type OptionRowProps<Value extends string> = Omit<
  ComponentProps<typeof OptionSheet<Value>>,
  'onClose'
>;

/** A settings row that shows its value, and opens a sheet to change it. */
export function OptionRow<Value extends string>(props: OptionRowProps<Value>): ReactNode {
  const { title, selectedValue, getLabel } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow title={title} value={getLabel(selectedValue)} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
