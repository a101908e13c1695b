import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { HeroPanel } from '@/components/HeroPanel';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import { TRANSITION_MS } from '@/lib/motion';
import type { RootScreenProps } from '@/navigation/routes.types';
import { ForecastIllustration } from './ForecastIllustration';
import { markIntroSeen } from './introProgress';
import { LoggingIllustration } from './LoggingIllustration';
import { PrivacyIllustration } from './PrivacyIllustration';

const SWIPE_DISTANCE = 30;

const SLIDES = [
  { name: 'forecast', Illustration: ForecastIllustration },
  { name: 'logging', Illustration: LoggingIllustration },
  { name: 'privacy', Illustration: PrivacyIllustration },
] as const;

export function IntroScreen({ navigation }: RootScreenProps<'Intro'>): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [slideIndex, setSlideIndex] = useState(0);
  const { name, Illustration } = SLIDES[slideIndex] ?? SLIDES[0];

  function finishIntro(): void {
    markIntroSeen(storage);
    navigation.replace('SignIn');
  }

  function showNextSlide(): void {
    if (slideIndex === SLIDES.length - 1) finishIntro();
    else setSlideIndex(slideIndex + 1);
  }

  function showPreviousSlide(): void {
    setSlideIndex(Math.max(0, slideIndex - 1));
  }

  useHardwareBack(slideIndex > 0 ? showPreviousSlide : undefined);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => (translationX < 0 ? showNextSlide() : showPreviousSlide()));

  return (
    <FlowScreenLayout
      topBar={
        <>
          <Text variant="title" className="flex-1 pl-1">
            {t('common.appName')}
          </Text>
          <Button
            label={t('common.skip')}
            variant="muted"
            size="small"
            onPress={finishIntro}
            className="-mr-3"
          />
        </>
      }
      footer={<Button label={t('common.next')} onPress={showNextSlide} />}
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="grow gap-6">
          <HeroPanel className="pointer-events-none grow p-4">
            <Animated.View key={name} aria-hidden entering={FadeIn.duration(TRANSITION_MS)}>
              <Illustration />
            </Animated.View>
          </HeroPanel>
          <View aria-live="polite" className="min-h-32 gap-2 px-2">
            <Text
              variant="title"
              role="heading"
              className="text-center font-bold text-[30px] leading-9"
            >
              {t(`intro.${name}.title`)}
            </Text>
            <Text tone="muted" className="text-center">
              {t(`intro.${name}.message`)}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.step', { number: slideIndex + 1, total: SLIDES.length })}
        className="flex-row justify-center gap-1.5"
      >
        {SLIDES.map((slide) => (
          <View
            key={slide.name}
            className={cn(
              'h-2 rounded-full',
              slide.name === name ? 'w-6 bg-accent' : 'w-2 bg-muted/30',
            )}
          />
        ))}
      </View>
    </FlowScreenLayout>
  );
}
