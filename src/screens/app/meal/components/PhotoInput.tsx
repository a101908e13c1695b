import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseMealBodyTextMax } from '@/api/generated/zod';
import { Button } from '@/components/Button';
import { TextInput } from '@/components/fields/TextInput';
import { IconButton } from '@/components/IconButton';
import { MealPhoto } from '@/components/MealPhoto';
import type { MealEditor } from '../hooks/useMealEditor';
import { MealTextInput } from './MealTextInput';
import { PhotoCapture } from './PhotoCapture';

export function PhotoInput({ editor }: { editor: MealEditor }): ReactNode {
  const { t } = useTranslation();
  const { hint, photos } = editor.form;
  const changeHint = (text: string): void => editor.changeFields({ hint: text });

  if (!photos.meal) {
    return (
      <>
        <TextInput
          aria-label={t('meal.photo.hint')}
          placeholder={t('meal.photo.hintPlaceholder')}
          value={hint}
          maxLength={parseMealBodyTextMax}
          returnKeyType="done"
          onChangeText={changeHint}
        />
        <PhotoCapture editor={editor} subject="meal" />
      </>
    );
  }

  const fieldKey = editor.canUseModel ? 'hint' : 'description';
  return (
    <>
      <View>
        <MealPhoto
          photoUrl={photos.meal.photoUrl}
          localUri={photos.meal.localUri}
          className="h-48 rounded-3xl"
        />
        <IconButton
          icon={Trash2}
          variant="tertiary"
          label={t('meal.photo.remove')}
          onPress={() => editor.dispatch({ type: 'setPhoto', subject: 'meal', photo: null })}
          className="absolute top-2.5 right-2.5"
        />
      </View>
      <MealTextInput
        label={t(`meal.photo.${fieldKey}`)}
        placeholder={t(`meal.photo.${fieldKey}Placeholder`)}
        value={hint}
        isRequired={!editor.canUseModel}
        onChangeText={changeHint}
        onSubmit={editor.estimateMeal}
      />
      {editor.canRequestConsent && (
        <Button
          label={t('meal.photo.useModel')}
          icon={Sparkles}
          variant="link"
          size="small"
          onPress={() => editor.openPage({ name: 'consent' })}
        />
      )}
    </>
  );
}
