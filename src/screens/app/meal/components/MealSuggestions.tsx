import History from 'lucide-react-native/icons/history';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meal, MealSuggestion } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { SkeletonCards } from '@/components/SkeletonCards';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';
import { getLogTitle } from '../../timeline/describeLog';
import { useMealSuggestions } from '../hooks/useMealSuggestions';
import { OutlinedRow } from './OutlinedRow';

interface SuggestionListProps {
  kind: 'frequent' | 'recent';
  suggestions: MealSuggestion[];
  onSelect: (meal: Meal) => void;
}

function SuggestionList({ kind, suggestions, onSelect }: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (suggestions.length === 0) return null;
  return (
    <View className="-mx-4">
      <Text variant="caption" tone="muted" role="heading" className="px-5 py-1 font-medium">
        {t(`meal.suggestions.${kind}`)}
      </Text>
      {suggestions.map(({ meal, logCount }) => (
        <ListRow
          key={meal.id}
          icon={kind === 'frequent' ? Repeat : History}
          title={getLogTitle({ type: 'meal', record: meal })}
          subtitle={
            kind === 'frequent'
              ? t('meal.suggestions.logCount', { count: logCount })
              : `${formatRelativeDate(meal.localDate, today)}, ${formatTime(meal.eatenAt, meal.timeZone)}`
          }
          trailing={
            <Quantity value={formatInteger(meal.totalKcal)} unit={t('common.units.kcal')} />
          }
          onPress={() => onSelect(meal)}
          className="px-5"
        />
      ))}
    </View>
  );
}

export function MealSuggestions({ onSelect }: Pick<SuggestionListProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const { data, isFetching, isPaused, refetch } = useMealSuggestions();

  if (!data && isFetching) return <SkeletonCards heights={[56, 56, 56]} />;
  if (!data) {
    return (
      <OutlinedRow
        icon={History}
        iconTone="muted"
        title={t('meal.suggestions.title')}
        subtitle={t(isPaused ? 'errors.needsConnection' : 'errors.loadFailed')}
        trailing={
          !isPaused && (
            <Button
              label={t('common.retry')}
              variant="link"
              size="small"
              onPress={() => void refetch()}
            />
          )
        }
      />
    );
  }
  if (data.frequent.length + data.recent.length === 0) {
    return (
      <OutlinedRow
        icon={History}
        iconTone="muted"
        title={t('meal.suggestions.title')}
        subtitle={t('meal.suggestions.empty')}
      />
    );
  }
  return (
    <>
      <SuggestionList kind="frequent" suggestions={data.frequent} onSelect={onSelect} />
      <SuggestionList kind="recent" suggestions={data.recent} onSelect={onSelect} />
    </>
  );
}
