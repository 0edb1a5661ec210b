import { useAppNavigation } from '../../../shared/navigation';
import { useWorkoutWrite } from '../model/queries';
import { startSession } from '../model/session';

/** Returns a function that opens the active session, after starting one if there is none. */
export function useStartSession(
  navigationMethod: 'navigate' | 'replace' = 'navigate',
): (templateId?: string) => void {
  const navigation = useAppNavigation();
  const runWrite = useWorkoutWrite<string>(workoutId => {
    if (navigationMethod === 'replace') navigation.replace('WorkoutSession', { workoutId });
    else navigation.navigate('WorkoutSession', { workoutId });
  });
  return templateId => runWrite((transaction, now) => startSession(transaction, now, templateId));
}
