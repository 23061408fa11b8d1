import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** In a shorter window, a fixed title above a list would leave room for only two rows. */
const MIN_LARGE_TITLE_WINDOW_HEIGHT = 480;

/** A screen that the keyboard opened has no history, so Back leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shown opposite the Back button. */
  headerAction?: ReactNode;
  /** If true, `children` fills the remaining height and scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A host app screen below Home: a Back button, a large title and the content. */
export function Screen({
  title,
  subtitle,
  headerAction,
  hasList = false,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < MIN_LARGE_TITLE_WINDOW_HEIGHT;
  const hasTitleInBar = hasList && isShortWindow;
  const heading = (
    <View className="gap-1 pb-3">
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="muted">{subtitle}</AppText>}
    </View>
  );

  return (
    <View
      className="w-full max-w-[720px] flex-1 self-center"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="h-[60px] flex-row items-center justify-between pe-5 ps-2">
        <IconButton
          icon="arrow-back"
          iconSize={24}
          label={t('common.back')}
          onPress={navigateBack}
        />
        {hasTitleInBar && (
          <View className="flex-1 px-2">
            <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {subtitle}
              </AppText>
            )}
          </View>
        )}
        {headerAction}
      </View>
      {hasList ? (
        <View className="flex-1 px-5">
          {!hasTitleInBar && heading}
          {children}
        </View>
      ) : (
        <ScrollView contentContainerClassName="grow px-5 pb-6" keyboardShouldPersistTaps="handled">
          {heading}
          {children}
        </ScrollView>
      )}
    </View>
  );
}
