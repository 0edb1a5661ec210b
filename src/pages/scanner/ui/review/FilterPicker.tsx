import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import { Text, Touchable } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { usePageImages } from '../../model/pageImageQueries';
import { setPagesFilter } from '../../model/pageRepository';
import { PAGE_FILTERS, type ScanPage } from '../../model/scan';
import { useChangeDraft } from '../../model/scanQueries';

const SWATCH_SIZE = 54;
// Four labels share one line.
const MAX_LABEL_FONT_SCALE = 1.2;

export function FilterPicker({ page }: { page: ScanPage }): ReactNode {
  const t = useTranslate(scannerLocales);
  const styles = useStyles();
  const { data: images, isPending } = usePageImages(page, 'swatch', PAGE_FILTERS);
  const { mutate: changeDraft } = useChangeDraft();
  return (
    <View role="radiogroup" aria-label={t('filter')} aria-busy={isPending} style={styles.root}>
      {PAGE_FILTERS.map((filter, index) => {
        const isSelected = filter === page.filter;
        return (
          <Touchable
            key={filter}
            label={t(`filter.${filter}`)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => changeDraft(transaction => setPagesFilter(transaction, [page], filter))}
            style={styles.option}
          >
            <View style={[styles.swatch, isSelected && styles.selectedSwatch]}>
              {images && <Image source={{ uri: images[index].uri }} style={styles.image} />}
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(`filter.${filter}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', justifyContent: 'center' },
  option: { flex: 1, maxWidth: 80, alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.decoration,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.fill,
  },
  selectedSwatch: { borderWidth: 3, borderColor: colors.text },
  image: { flex: 1 },
}));
