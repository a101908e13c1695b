import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportSummary, WeightUnit } from '@/api/generated/client.schemas';
import { Notice } from '@/components/Notice';
import { formatLocalDate } from '@/lib/formatDate';
import { roundTo } from '@/lib/units';
import { Introduction } from '../components/Introduction';
import type { ImportAnswers } from './useImport';

interface ImportQuestionProps {
  summary: ImportSummary;
  onAnswer: (answers: ImportAnswers) => void;
}

/** Asks the first open question of summary, with a value from the file as its example. */
export function ImportQuestion({
  summary: { unitQuestion, dateOrderQuestion },
  onAnswer,
}: ImportQuestionProps): ReactNode {
  const { t } = useTranslation();

  if (unitQuestion) {
    const amount = roundTo(unitQuestion.amount, 2);
    return (
      <>
        <Introduction
          icon={Scale}
          title={t('settings.import.unitQuestion.title')}
          message={t('settings.import.unitQuestion.message', { ...unitQuestion, amount })}
        />
        {Object.values(WeightUnit).map((unit) => (
          <Notice
            key={unit}
            title={t(`profile.unitNames.${unit}`)}
            subtitle={`${amount} ${t(`common.units.${unit}`)}`}
            onPress={() => onAnswer({ unit })}
          />
        ))}
      </>
    );
  }

  if (!dateOrderQuestion) return null;
  const { lineNumber, dateText, options } = dateOrderQuestion;
  return (
    <>
      <Introduction
        icon={CalendarDays}
        title={t('settings.import.dateQuestion.title', { dateText })}
        message={t('settings.import.dateQuestion.message', { lineNumber })}
      />
      {options.map(({ dateOrder, date }) => (
        <Notice
          key={dateOrder}
          title={formatLocalDate(date, { day: 'numeric', month: 'long', year: 'numeric' })}
          subtitle={t(`settings.import.dateOrders.${dateOrder}`)}
          onPress={() => onAnswer({ dateOrder })}
        />
      ))}
    </>
  );
}
