import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices, type NotificationPermission } from '../../../shared/services';

const PERMISSION_KEY = ['notificationPermission'];

/** Undefined until it is known, and while the system's prompt is open. */
export function useReminderPermission(): NotificationPermission | undefined {
  const { appLifecycle, notifications } = useServices();
  const isRequesting = useIsMutating({ mutationKey: PERMISSION_KEY }) > 0;
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  });
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'active') refetch();
      }),
    [appLifecycle, refetch],
  );
  return isRequesting ? undefined : permission;
}

/** A mutation, so that the scheduler reconciles once the user has answered. */
function usePermissionMutation(mutationFn: () => Promise<unknown>): () => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: PERMISSION_KEY,
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  return useCallback(() => mutate(), [mutate]);
}

/** Returns a function to call when the user switches on a reminder. It prompts only if needed. */
export function useRequestReminderPermission(): () => void {
  const { notifications } = useServices();
  return usePermissionMutation(() => notifications.requestPermission());
}

/** Prompts first, because iOS lists an app's notification settings only after its first request. */
export function useOpenReminderSettings(): () => void {
  const { notifications } = useServices();
  return usePermissionMutation(async () => {
    const permission = await notifications.requestPermission();
    if (permission !== 'granted') await notifications.openSettings(permission);
  });
}
