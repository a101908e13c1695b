import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChoiceChip } from '@/components/ChoiceChip';

interface CategoryChipsProps {
  names: string[];
  /** null selects every category. */
  selectedName: string | null;
  onSelect: (name: string | null) => void;
}

export function CategoryChips({ names, selectedName, onSelect }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('restaurants.menu.categories')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {[null, ...names].map((name) => (
          <ChoiceChip
            key={name ?? ''}
            label={name ?? t('restaurants.menu.allCategories')}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
