import { createElement, type ComponentType } from 'react';
import { AppRegistry, I18nManager } from 'react-native';

import { createRuntime } from '@/contexts/createRuntime';
import type { RootProps } from '@/contexts/runtime';
import { createDeviceServices } from '@/services/createDeviceServices';

// Safe-area insets are physical sides. Styles that mirror use `start` and `end`.
I18nManager.swapLeftAndRightInRTL(false);

const runtime = createRuntime(createDeviceServices());

/** `loadRoot` runs when Android first shows the root, so the keyboard starts without the others. */
function registerRoot(name: string, loadRoot: () => ComponentType<RootProps>): void {
  AppRegistry.registerComponent(name, () => {
    const Root = loadRoot();
    return function RootWithRuntime() {
      return createElement(Root, { runtime });
    };
  });
}

registerRoot('main', () => require('@/screens/root/HostRoot').HostRoot);
registerRoot('keyboard', () => require('@/keyboard/KeyboardRoot').KeyboardRoot);
registerRoot('selection', () => require('@/selection/SelectionRoot').SelectionRoot);
