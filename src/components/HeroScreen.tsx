import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/styles/colors';

interface HeroScreenProps {
  /** At the bottom of a tall window. In a short one it scrolls with `children`. */
  footer: ReactNode;
  children: ReactNode;
}

/** A host app screen with a purple gradient behind its heading and its actions at the bottom. */
export function HeroScreen({ footer, children }: HeroScreenProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.tint, colors.background]}
      locations={[0, 0.48]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={{ flex: 1 }}
    >
      <SafeAreaView className="flex-1">
        <ScrollView contentContainerClassName="w-full max-w-[560px] grow self-center px-5 pb-3">
          {children}
          <View className="mt-auto pt-3">{footer}</View>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}
