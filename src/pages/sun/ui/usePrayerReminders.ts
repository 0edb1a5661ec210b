import xor from 'lodash-es/xor';
import { useRequestReminderPermission } from '../../../features/schedule-reminders';
import { useSetting } from '../../../shared/storage';
import { remindedPrayersSetting, type Prayer } from '../model/sunSettings';

/** Returns the prayers that have a reminder, and a function that switches one on or off. */
export function usePrayerReminders(): [Prayer[], (prayer: Prayer) => void] {
  const [remindedPrayers, setRemindedPrayers] = useSetting(remindedPrayersSetting);
  const requestPermission = useRequestReminderPermission();

  function toggleReminder(prayer: Prayer): void {
    if (!remindedPrayers.includes(prayer)) requestPermission();
    setRemindedPrayers(xor(remindedPrayers, [prayer]));
  }

  return [remindedPrayers, toggleReminder];
}
