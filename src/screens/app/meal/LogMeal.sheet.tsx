import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { LogTimeFields } from '@/components/fields/LogTimeFields';
import { useServices } from '@/contexts/ServicesContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { MealTimeButton } from './components/MealTimeButton';
import { MethodTabs } from './components/MethodTabs';
import { useMealEditor } from './hooks/useMealEditor';
import type { LogMealParams, Page } from './logMeal.types';
import { ConsentPage } from './pages/ConsentPage';
import { InputPage } from './pages/InputPage';
import { ItemPage } from './pages/ItemPage';
import { ItemsPage } from './pages/ItemsPage';
import { SearchPage } from './pages/SearchPage';

type TitleKey = 'logMeal' | 'editMeal' | 'addItem' | 'editItem' | 'swapFood';

function getTitleKey(page: Page, params: LogMealParams): TitleKey {
  if (page.name === 'search') return page.row ? 'swapFood' : 'addItem';
  if (page.name === 'item') return page.row ? 'editItem' : 'addItem';
  return params?.meal?.status === 'saved' ? 'editMeal' : 'logMeal';
}

export function LogMealSheet({ route: { params } }: RootScreenProps<'LogMeal'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const editor = useMealEditor(params);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const { page, eatenAt, inputMethod } = editor.form;
  const timeZone = params?.meal?.timeZone ?? clock.getTimeZone();
  const isMainPage = page.name === 'input' || page.name === 'items';
  useHardwareBack(isMainPage ? undefined : editor.closePage);

  return (
    <SheetLayout
      title={t(`meal.titles.${getTitleKey(page, params)}`)}
      accessory={
        isMainPage ? (
          <MealTimeButton
            eatenAt={eatenAt}
            timeZone={timeZone}
            isExpanded={isEditingTime}
            onPress={() => setIsEditingTime(!isEditingTime)}
          />
        ) : (
          <Button
            label={t(page.name === 'item' ? 'common.cancel' : 'common.back')}
            variant="link"
            size="small"
            onPress={editor.closePage}
          />
        )
      }
      isFullHeight
      isScrollable={false}
      hasUnsavedChanges={editor.isDirty}
    >
      {isMainPage && isEditingTime && (
        <View className="px-4 pb-3">
          <LogTimeFields
            value={eatenAt}
            timeZone={timeZone}
            onChange={(value) => editor.changeFields({ eatenAt: value })}
          />
        </View>
      )}
      {page.name === 'input' && (
        <InputPage editor={editor} usesQuota={params?.meal?.status !== 'saved'} />
      )}
      {page.name === 'items' && <ItemsPage editor={editor} params={params} />}
      {page.name === 'consent' && <ConsentPage onAnswer={editor.continueAfterConsent} />}
      {page.name === 'search' && <SearchPage editor={editor} row={page.row} />}
      {page.name === 'item' && <ItemPage editor={editor} item={page.item} row={page.row} />}
      {isMainPage && <MethodTabs value={inputMethod} onChange={editor.openInput} />}
    </SheetLayout>
  );
}
