import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  /** Shown before the title. */
  logo?: ReactNode;
  /** Shown opposite the title. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A host app screen above the bottom bar, which applies the bottom inset. */
export function TabScreen({ title, logo, headerAction, children }: TabScreenProps): ReactElement {
  return (
    // An edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <SafeAreaView edges={['top', 'left', 'right']} className="flex-1">
        <ScrollView
          contentContainerClassName="w-full max-w-[720px] self-center px-5 pb-6"
          keyboardShouldPersistTaps="handled"
        >
          <View className="min-h-[68px] flex-row flex-wrap content-center items-center gap-x-2.5 pt-2">
            {logo}
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} className="grow">
              {title}
            </AppText>
            {headerAction}
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
