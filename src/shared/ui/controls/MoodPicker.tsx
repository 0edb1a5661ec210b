import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { createStyleHook, radii, sizes } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

const MOODS = [1, 2, 3, 4, 5] as const;

/** From 1, the worst, to 5. Its name is the common message `mood.<value>`. */
export type Mood = (typeof MOODS)[number];

export const ICON_BY_MOOD = { 1: 'angry', 2: 'frown', 3: 'meh', 4: 'smile', 5: 'laugh' } as const;

interface MoodPickerProps {
  value: Mood | null;
  /** Pressing the selected mood clears it. */
  onChange: (mood: Mood | null) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const t = useTranslate(commonLocales);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('mood')} style={styles.root}>
      {MOODS.map(mood => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            label={t(`mood.${mood}`)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={ICON_BY_MOOD[mood]} color={isSelected ? 'background' : 'text'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  option: {
    flex: 1,
    maxWidth: sizes.field,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.strongFill,
  },
  selectedOption: { backgroundColor: colors.text },
}));
