import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FormList, SectionTitle } from '../../../../shared/ui';
import { listSetItems, type SetItem } from '../../model/listSetItems';
import { useExerciseName, type Session } from '../../model/queries';
import type { SessionExercise } from '../../model/setRepository';
import { ExerciseActions } from './ExerciseActions';
import { SetRow } from './SetRow';
import { createDraftStore } from './useNumberDraft';
import { useSetActions } from './useSetActions';

/** Returns the ref for the list. It waits until the exercise picker has closed. */
function useScrollToAddedExercise(exercises: SessionExercise[]): Ref<FlashListRef<SetItem>> {
  const listRef = useRef<FlashListRef<SetItem>>(null);
  const previousExercises = useRef(exercises);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const lastId = exercises.at(-1)?.exerciseId;
    const isAdded = previousExercises.current.every(({ exerciseId }) => exerciseId !== lastId);
    previousExercises.current = exercises;
    if (isAdded) listRef.current?.scrollToEnd();
  }, [exercises, isFocused]);
  return listRef;
}

interface SetListProps {
  session: Session;
  header: ReactElement;
  footer: ReactElement;
}

export function SetList({ session, header, footer }: SetListProps): ReactNode {
  const getExerciseName = useExerciseName();
  const actions = useSetActions(session.workout);
  const [draftStore] = useState(createDraftStore);
  const listRef = useScrollToAddedExercise(session.exercises);

  function renderSet({ exercise, set, setNumber }: SetItem): ReactNode {
    const name = getExerciseName(exercise.exerciseId);
    // The key stops a recycled cell from handing its focused field to another set.
    return (
      <Fragment key={set.id}>
        {setNumber === 1 && <SectionTitle>{name}</SectionTitle>}
        <SetRow
          set={set}
          setNumber={setNumber}
          exerciseName={name}
          previousSet={exercise.previousSets.at(setNumber - 1)}
          draftStore={draftStore}
          onChange={values => actions.changeSet(set, values)}
          onToggle={() => actions.toggleSet(set)}
        />
        {setNumber === exercise.sets.length && (
          <ExerciseActions exercise={exercise} name={name} actions={actions} />
        )}
      </Fragment>
    );
  }

  return (
    <FormList
      ref={listRef}
      items={listSetItems(session.exercises)}
      getKey={({ set }) => set.id}
      renderItem={renderSet}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
