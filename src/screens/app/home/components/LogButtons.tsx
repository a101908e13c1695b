import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';

export function LogButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        label={t('home.logMeal')}
        icon={Utensils}
        onPress={() => navigation.navigate('LogMeal')}
        className="flex-1 px-2"
      />
      <Button
        label={t('home.logWeight')}
        icon={Scale}
        variant="secondary"
        onPress={() => navigation.navigate('LogWeight')}
        className="flex-1 bg-surface px-2"
      />
    </View>
  );
}
