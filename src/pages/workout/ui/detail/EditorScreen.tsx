import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { saveWorkout, useWorkout, type Workout } from '../../../../entities/workout';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  FieldRow,
  MAX_NAME_LENGTH,
  QueryScreen,
  Screen,
  TextField,
  useDiscardGuard,
  type TextFieldProps,
} from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { useWorkoutWrite } from '../../model/queries';
import {
  applyForm,
  buildForm,
  buildFormSchema,
  MAX_NOTE_LENGTH,
  type WorkoutForm,
} from '../../model/workoutForm';
import { StartFields } from './StartFields';

interface FormFieldProps extends TextFieldProps {
  control: Control<WorkoutForm>;
  name: Exclude<keyof WorkoutForm, 'time'>;
}

function FormField({ control, name, ...fieldProps }: FormFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

function EditorForm({ workout }: { workout: Workout }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { decimalSeparator } = useServices().region.getSettings();
  const { distanceLabel, getName, units } = useWorkoutFormatter();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(buildFormSchema(t)),
    defaultValues: buildForm(workout, units.distance, decimalSeparator),
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const runWrite = useWorkoutWrite(() => {
    markSaved();
    navigation.popTo('WorkoutDetail', { workoutId: workout.id });
  });
  const saveForm = handleSubmit(form =>
    runWrite(transaction => saveWorkout(transaction, applyForm(workout, form, units.distance))),
  );

  return (
    <Screen
      title={tCommon('edit')}
      backButton="close"
      footer={<Button label={tCommon('save')} onPress={() => saveForm()} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('name')}
        placeholder={getName({ kind: workout.kind, name: '' })}
        maxLength={MAX_NAME_LENGTH}
      />
      <StartFields control={control} />
      <FieldRow style={styles.duration}>
        {(['hours', 'minutes', 'seconds'] as const).map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(name)}
            inputMode="numeric"
            selectTextOnFocus
          />
        ))}
      </FieldRow>
      {workout.kind !== 'strength' && (
        <FormField
          control={control}
          name="distance"
          label={t('distance')}
          suffix={distanceLabel}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <FormField
        control={control}
        name="note"
        label={t('note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Screen>
  );
}

export default function EditorScreen({ route }: ScreenProps<'WorkoutEditor'>): ReactNode {
  const tCommon = useTranslate(commonLocales);
  return (
    <QueryScreen title={tCommon('edit')} query={useWorkout(route.params.workoutId)}>
      {workout => <EditorForm workout={workout} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ duration: { gap: spacing.sm } });
