import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { createStyleHook, radii, sizes, spacing } from '../../../../shared/theme';
import { Icon, Text, Touchable, useIsLargeText } from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import {
  formatWeightInput,
  MAX_REP_COUNT,
  MAX_WEIGHT_BY_UNIT,
  parseRepCount,
  parseWeightKg,
} from '../../model/numberInput';
import type { SetValues, WorkoutSet } from '../../model/setRepository';
import { NumberCell } from './NumberCell';
import { useNumberDraft, type DraftStore } from './useNumberDraft';

interface SetRowProps {
  set: WorkoutSet;
  setNumber: number;
  exerciseName: string;
  previousSet: SetValues | undefined;
  draftStore: DraftStore;
  onChange: (values: Partial<SetValues>) => void;
  onToggle: () => void;
}

function FieldError({ children }: { children: string }): ReactNode {
  return (
    <Text variant="metadata" color="danger" role="alert" aria-live="polite">
      {children}
    </Text>
  );
}

export function SetRow({
  set,
  setNumber,
  exerciseName,
  previousSet,
  draftStore,
  onChange,
  onToggle,
}: SetRowProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { decimalSeparator } = useServices().region.getSettings();
  const { formatWeight, units, weightLabel } = useWorkoutFormatter();
  const labelValues = { exercise: exerciseName, number: setNumber, unit: weightLabel };

  const weight = useNumberDraft({
    draftStore,
    fieldId: `${set.id}/weight`,
    value: set.weightKg,
    formatValue: weightKg => formatWeightInput(weightKg, units.weight, decimalSeparator),
    parseText: text => parseWeightKg(text, units.weight),
    onChange: weightKg => onChange({ weightKg }),
  });
  const reps = useNumberDraft({
    draftStore,
    fieldId: `${set.id}/reps`,
    value: set.repCount,
    formatValue: String,
    parseText: parseRepCount,
    onChange: repCount => onChange({ repCount }),
  });

  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <View style={[styles.description, isLargeText && styles.largeTextDescription]}>
          <Text variant="metadata" color="secondaryText">
            {setNumber}
          </Text>
          {previousSet && (
            <Text variant="metadata" color="secondaryText" style={styles.previousSet}>
              {t('lastSet', {
                set: `${formatWeight(previousSet.weightKg)}×${previousSet.repCount}`,
              })}
            </Text>
          )}
        </View>
        <NumberCell
          {...weight}
          label={t('weightField', labelValues)}
          inputMode="decimal"
          suffix={weightLabel}
          width={82}
          characterCount={6}
        />
        <NumberCell
          {...reps}
          label={t('repsField', labelValues)}
          inputMode="numeric"
          prefix="×"
          width={52}
          characterCount={3}
        />
        <Touchable
          role="checkbox"
          aria-checked={set.isDone}
          label={t('doneField', labelValues)}
          isDisabled={weight.isInvalid || reps.isInvalid}
          onPress={() => {
            Keyboard.dismiss();
            onToggle();
          }}
          style={[styles.checkbox, set.isDone && styles.checkedCheckbox]}
        >
          <Icon name="check" color={set.isDone ? 'background' : 'secondaryText'} />
        </Touchable>
      </View>
      {weight.isInvalid && (
        <FieldError>{t('weightInvalid', { maximum: MAX_WEIGHT_BY_UNIT[units.weight] })}</FieldError>
      )}
      {reps.isInvalid && <FieldError>{t('repsInvalid', { maximum: MAX_REP_COUNT })}</FieldError>}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  description: {
    flexGrow: 1,
    flexBasis: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  largeTextDescription: { flexBasis: '100%' },
  previousSet: { flex: 1 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  checkedCheckbox: { backgroundColor: colors.text },
}));
