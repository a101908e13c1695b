import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/FormScrollView';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { HeaderProps } from './Header';

/** The handle, and the strip of backdrop that stays visible above a full-height sheet. */
const TOP_CLEARANCE = 36;

interface SheetLayoutProps extends HeaderProps, PropsWithChildren {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** false when children scroll and pad themselves. Requires isFullHeight. */
  isScrollable?: boolean;
  /** When true, dismissing the sheet asks first. navigation.goBack() never asks. */
  hasUnsavedChanges?: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="pointer-events-none rounded-t-4xl bg-surface" style={style} />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}

/** The layout of a route that is presented as a bottom sheet. */
export function SheetLayout({
  title,
  accessory,
  footer,
  isFullHeight = false,
  isScrollable = true,
  hasUnsavedChanges = false,
  children,
}: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;

  async function dismissSheet(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) navigation.goBack();
  }
  useHardwareBack(dismissSheet);

  return (
    <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={dismissSheet}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={dismissSheet}
        className="absolute inset-0 bg-backdrop"
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        enablePanDownToClose={!hasUnsavedChanges}
        onClose={() => navigation.goBack()}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            style={{
              maxHeight,
              height: isFullHeight ? maxHeight : undefined,
              paddingBottom: Math.max(keyboardHeight, insets.bottom),
            }}
          >
            <View className="flex-row items-center gap-1 pr-2 pb-2 pl-4">
              <Text variant="title" role="heading" className="flex-1">
                {title}
              </Text>
              {accessory}
              <IconButton icon={X} tone="muted" label={t('common.close')} onPress={dismissSheet} />
            </View>
            {isScrollable ? (
              <FormScrollView contentContainerClassName="pb-3">{children}</FormScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? <View className="gap-2 px-4 pt-2 pb-3">{footer}</View> : null}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
