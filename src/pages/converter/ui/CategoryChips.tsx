import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Chip } from '../../../shared/ui';
import { converterLocales } from '../locales';
import { CATEGORY_IDS, type CategoryId } from '../model/unit';

// Leaves part of the previous chip in view, which shows that the row scrolls both ways.
const SELECTED_CHIP_INSET = 100;

interface CategoryChipsProps {
  selectedId: CategoryId;
  onChange: (categoryId: CategoryId) => void;
}

export function CategoryChips({ selectedId, onChange }: CategoryChipsProps): ReactNode {
  const t = useTranslate(converterLocales);
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<CategoryId, number>>>({});
  const selectedOffset = offsets[selectedId] ?? 0;
  const [pressedId, setPressedId] = useState<CategoryId | null>(null);
  const isAnimated = pressedId === selectedId;
  const isFocused = useIsFocused();

  // The unit search can change the category while it covers this screen.
  useEffect(() => {
    if (!isFocused) return;
    const x = Math.max(selectedOffset - SELECTED_CHIP_INSET, 0);
    scrollView.current?.scrollTo({ x, animated: isAnimated });
  }, [isAnimated, isFocused, selectedOffset]);

  function storeOffset(categoryId: CategoryId, { x, width }: LayoutRectangle): void {
    // A covered screen can report an empty layout.
    if (width > 0) setOffsets(previous => ({ ...previous, [categoryId]: x }));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('category')}
      style={styles.root}
      contentContainerStyle={styles.content}
    >
      {CATEGORY_IDS.map(categoryId => (
        <View
          key={categoryId}
          onLayout={event => storeOffset(categoryId, event.nativeEvent.layout)}
        >
          <Chip
            role="radio"
            label={t(`category.${categoryId}`)}
            isSelected={categoryId === selectedId}
            onPress={() => {
              setPressedId(categoryId);
              onChange(categoryId);
            }}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  root: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
