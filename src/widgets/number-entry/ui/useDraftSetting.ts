import { useState } from 'react';
import { useAutosave } from '../../../shared/services';
import { useSetting, type SettingDefinition } from '../../../shared/storage';

/** Like `useSetting`, but the value changes synchronously, so that fast typing loses no key. */
export function useDraftSetting<Value>(
  setting: SettingDefinition<Value>,
): [Value, (value: Value) => void] {
  const [storedValue, saveValue] = useSetting(setting);
  const [value, setValue] = useState(storedValue);
  const scheduleSave = useAutosave(saveValue);

  function changeValue(nextValue: Value): void {
    setValue(nextValue);
    scheduleSave(nextValue);
  }

  return [value, changeValue];
}
