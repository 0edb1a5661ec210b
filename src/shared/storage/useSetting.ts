import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  parseSetting,
  readAllSettings,
  writeSetting,
  type SettingDefinition,
  type StoredSettings,
} from './settings';
import { useAppStorage } from './storageContext';

const SETTINGS_KEY = ['settings'];

/** Returns the value and a setter. A new value shows at once, and is reverted if saving fails. */
export function useSetting<Value>(
  setting: SettingDefinition<Value>,
): [Value, (value: Value) => void] {
  const { database } = useAppStorage().mainStore;
  const queryClient = useQueryClient();

  const { data: valueJson } = useSuspenseQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => readAllSettings(database),
    select: settings => settings[setting.key],
  });

  const { mutate: setValue } = useMutation({
    mutationFn: (value: Value) => writeSetting(database, setting, value),
    onMutate(value) {
      queryClient.setQueryData<StoredSettings>(SETTINGS_KEY, settings => ({
        ...settings,
        [setting.key]: JSON.stringify(value),
      }));
    },
    async onSettled(_result, error) {
      if (error) await queryClient.invalidateQueries({ queryKey: SETTINGS_KEY });
    },
  });

  const value = useMemo(() => parseSetting(setting, valueJson), [setting, valueJson]);
  return [value, setValue];
}
