import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { router, type Href } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RuntimeProvider } from '@/contexts/runtime';
import { ThemeProvider } from '@/contexts/theme';
import { HostRoot } from '@/screens/root/HostRoot';

import type { FakeRuntime } from '../scenario';
import { Controls } from './Controls';
import { DemoChat } from './DemoChat';
import { DemoNotes } from './DemoNotes';
import { LanguageScope } from './LanguageScope';
import { PaneBar } from './PaneBar';
import { PANES, type Pane } from './previewOptions';

const MIN_WIDE_WINDOW_WIDTH = 1140;
const FONTS = { BricolageGrotesque_700Bold, Inter_400Regular, Inter_600SemiBold, ...Ionicons.font };

interface PreviewProps {
  runtime: FakeRuntime;
  initialPane: Pane;
}

export function Preview({ runtime, initialPane }: PreviewProps): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONTS);
  const [activePane, setActivePane] = useState(initialPane);
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const { inputMethod } = runtime.services;
  // expo-router remounts every screen when its root renders again, as it would on each resize.
  const hostApp = useMemo(() => <HostRoot runtime={runtime} />, [runtime]);

  useEffect(
    () => inputMethod.setOrientation(!isWide && width > height),
    [inputMethod, isWide, width, height],
  );
  useEffect(
    () =>
      inputMethod.routeEvents.subscribe((route) => {
        setActivePane('app');
        router.navigate(route as Href);
      }),
    [inputMethod],
  );

  if (!areFontsLoaded) return null;

  const contentByPane: Record<Pane, ReactElement> = {
    app: hostApp,
    chat: <DemoChat runtime={runtime} hasHint={isWide} />,
    notes: <DemoNotes runtime={runtime} />,
    controls: <Controls runtime={runtime} />,
  };
  const otherApp = activePane === 'notes' ? 'notes' : 'chat';
  const visiblePanes: Pane[] = isWide ? ['app', otherApp, 'controls'] : [activePane];
  const paneClasses = isWide
    ? 'h-[740px] max-h-full w-[360px] rounded-3xl border border-border'
    : 'flex-1';

  return (
    <RuntimeProvider runtime={runtime}>
      <LanguageScope>
        <ThemeProvider className="flex-1 bg-[#0C0C10]">
          <PaneBar isWide={isWide} visiblePanes={visiblePanes} onSelectPane={setActivePane} />
          <View className={`flex-1 flex-row justify-center ${isWide ? 'gap-6 pb-4' : ''}`}>
            {PANES.map((pane) => (
              <View
                key={pane}
                testID={`${pane}-content`}
                className={`overflow-hidden bg-background ${paneClasses} ${visiblePanes.includes(pane) ? '' : 'hidden'}`}
              >
                {contentByPane[pane]}
              </View>
            ))}
          </View>
        </ThemeProvider>
      </LanguageScope>
    </RuntimeProvider>
  );
}
