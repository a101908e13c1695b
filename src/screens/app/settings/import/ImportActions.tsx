import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import type { ImportFlow } from './useImport';

export function ImportActions({
  state,
  chooseFile,
  confirmImport,
  isImporting,
  importError,
}: ImportFlow): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (state.step === 'start' || state.step === 'loading') {
    const isLoading = state.step === 'loading';
    return (
      <Button
        label={t(isLoading ? 'settings.import.reading' : 'settings.import.choose')}
        isLoading={isLoading}
        onPress={chooseFile}
      />
    );
  }

  const hasNewRecords = state.step === 'preview' && state.summary.firstDate !== null;
  const needsAnotherFile = state.step === 'refused' || (state.step === 'preview' && !hasNewRecords);
  return (
    <>
      {hasNewRecords && (
        <>
          <ErrorText message={importError && describeError(importError)} className="text-center" />
          <Button
            label={t('settings.import.confirm')}
            isLoading={isImporting}
            onPress={confirmImport}
          />
        </>
      )}
      {state.step === 'done' && (
        <Button
          label={t('settings.import.seeForecast')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      )}
      <Button
        label={t('settings.import.chooseAnother')}
        variant={needsAnotherFile ? 'primary' : 'link'}
        isDisabled={isImporting}
        onPress={chooseFile}
      />
    </>
  );
}
