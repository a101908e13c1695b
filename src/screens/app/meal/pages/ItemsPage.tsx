import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SkeletonCards } from '@/components/SkeletonCards';
import { Text } from '@/components/Text';
import { EstimateNotice } from '../components/EstimateNotice';
import { InputSummary } from '../components/InputSummary';
import { ItemCard } from '../components/ItemCard';
import { OutlinedRow } from '../components/OutlinedRow';
import { PageBody } from '../components/PageBody';
import { SaveFooter } from '../components/SaveFooter';
import type { MealEditor } from '../hooks/useMealEditor';
import type { LogMealParams } from '../logMeal.types';

function ItemList({ editor }: { editor: MealEditor }): ReactNode {
  const { t } = useTranslation();
  const { rows, note, failure, inputMethod } = editor.form;
  const isTextInput = inputMethod === 'chat' || inputMethod === 'voice';
  const hasUnmatchedText =
    isTextInput &&
    rows.some((row) => row.source === 'text' && row.estimate && row.item.kcal === null);
  return (
    <>
      {failure && <EstimateNotice failure={failure} onRetry={editor.estimateMeal} />}
      {note ? (
        <Text variant="caption" tone="muted" className="px-1">
          {note}
        </Text>
      ) : null}
      {rows.some((row) => row.source === 'menu') && (
        <Text variant="heading" role="heading" className="px-1">
          {t('meal.menu.choose')}
        </Text>
      )}
      {rows.map((row) => (
        <ItemCard key={row.key} editor={editor} row={row} />
      ))}
      {hasUnmatchedText && editor.canRequestConsent && (
        <OutlinedRow
          icon={Sparkles}
          title={t('meal.items.useModelTitle')}
          subtitle={t('meal.items.useModelMessage')}
          hasChevron
          onPress={() => editor.openPage({ name: 'consent' })}
        />
      )}
      <Button
        label={t('meal.titles.addItem')}
        icon={Plus}
        variant="link"
        size="small"
        onPress={() => editor.openPage({ name: 'search' })}
        className="-mt-1 self-start px-1"
      />
    </>
  );
}

/** The editor that every method leads to. */
export function ItemsPage({
  editor,
  params,
}: {
  editor: MealEditor;
  params: LogMealParams;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageBody footer={<SaveFooter editor={editor} params={params} />}>
      <InputSummary editor={editor} />
      {editor.isEstimating ? (
        <>
          <Text variant="caption" tone="muted" aria-live="polite" className="px-1">
            {t(editor.form.inputMethod === 'menu' ? 'meal.menu.reading' : 'meal.estimating')}
          </Text>
          <SkeletonCards heights={[96, 96, 96]} />
        </>
      ) : (
        <ItemList editor={editor} />
      )}
    </PageBody>
  );
}
