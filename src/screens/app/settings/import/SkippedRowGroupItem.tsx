import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SkippedRowGroup } from '@/api/generated/client.schemas';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

export function SkippedRowGroupItem({ reason, count, examples }: SkippedRowGroup): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={t(`settings.import.skipReasons.${reason}`)}
        subtitle={t('settings.import.rowCount', { count })}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="mx-4 mb-2 gap-1.5 rounded-2xl bg-background p-3">
          {examples.map(({ lineNumber, text }, index) => (
            <View key={index} accessible className="flex-row gap-3">
              <Text variant="caption" tone="muted" className="min-w-14 tabular-nums">
                {t('settings.import.line', { lineNumber })}
              </Text>
              <Text variant="caption" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
          {count > examples.length && (
            <Text variant="caption" tone="muted">
              {t('settings.import.moreRows', { count: count - examples.length })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}
