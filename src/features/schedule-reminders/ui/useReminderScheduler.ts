import { useQueryClient } from '@tanstack/react-query';
import debounce from 'lodash-es/debounce';
import { useEffect } from 'react';
import { REMINDERS_RESOURCE } from '../../../entities/reminder';
import { commonLocales, getTranslate, useLanguage } from '../../../shared/i18n';
import { useTools } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useDataStore } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { schedulerLocales } from '../locales';
import { reconcileReminders } from '../model/reconcileReminders';
import { useNotificationResponses } from './useNotificationResponses';

// Longer than the autosave interval, so that continuous typing does not reconcile at each save.
const DEBOUNCE_DELAY_MS = 600;

/** Reconciles at mount, on a language or lifecycle change, and after each successful mutation. */
export function useReminderScheduler(): void {
  const services = useServices();
  const store = useDataStore();
  const queryClient = useQueryClient();
  const tools = useTools();
  const language = useLanguage();
  const { showToast } = useToast();
  useNotificationResponses();

  useEffect(() => {
    async function updateSchedule(): Promise<void> {
      try {
        await reconcileReminders({ services, store }, tools);
      } catch {
        showToast({
          tone: 'error',
          message: getTranslate(schedulerLocales)('schedulingFailed'),
          action: { label: getTranslate(commonLocales)('tryAgain'), onPress: updateSchedule },
        });
      }
      await queryClient.invalidateQueries({ queryKey: [store.id, REMINDERS_RESOURCE] });
    }

    const requestUpdate = debounce(updateSchedule, DEBOUNCE_DELAY_MS, { leading: true });
    let isActive = true;
    // JavaScript timers stop in the background, so a debounced update must not wait there.
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe(state => {
      isActive = state === 'active';
      if (isActive) requestUpdate();
      requestUpdate.flush();
    });
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      requestUpdate();
      if (!isActive) requestUpdate.flush();
    });
    updateSchedule();

    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromMutations();
      requestUpdate.cancel();
    };
  }, [language, queryClient, services, showToast, store, tools]);
}
