import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { useHome } from '@/hooks/useHome';
import { TabScreenLayout } from '@/layouts/Screen.layout';
import { Conversation } from './components/Conversation';
import { useCoachHistory } from './hooks/useCoachHistory';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, capabilities } = useHome();
  const history = useCoachHistory();

  const modelButton = capabilities.hasLanguageModel && !user.hasModelConsent && (
    <IconButton
      icon={Sparkles}
      tone="accent"
      label={t('coach.enableModel')}
      onPress={() => navigation.navigate('Settings', { screen: 'LanguageModel' })}
    />
  );

  return (
    <TabScreenLayout
      title={t('common.tabs.Coach')}
      accessory={modelButton}
      isScrollable={!history.data}
    >
      {history.data ? (
        <Conversation history={history} />
      ) : (
        <QueryFallback query={history} skeletonHeights={[56, 120, 56, 160]} />
      )}
    </TabScreenLayout>
  );
}
