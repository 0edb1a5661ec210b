import { createStyleHook, radii, sizes } from '../../../../shared/theme';

export const usePhaseStyles = createStyleHook(colors => ({
  period: { backgroundColor: colors.text },
  predicted: { borderWidth: sizes.border, borderColor: colors.text, borderStyle: 'dashed' },
  fertile: { borderWidth: sizes.border, borderColor: colors.text, borderRadius: radii.round },
}));
