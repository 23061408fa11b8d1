import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { PANES, type Pane } from './previewOptions';

const PANE_TITLES: Record<Pane, string> = {
  app: 'Sotto app',
  chat: 'Keyboard',
  notes: 'Selection sheet',
  controls: 'Controls',
};

interface PaneBarProps {
  isWide: boolean;
  visiblePanes: Pane[];
  onSelectPane(pane: Pane): void;
}

/** In a wide window only the middle pane changes, so the other two have plain titles. */
export function PaneBar({ isWide, visiblePanes, onSelectPane }: PaneBarProps): ReactElement {
  function renderTab(pane: Pane): ReactElement {
    const isSelected = visiblePanes.includes(pane);
    return (
      <Pressable
        key={pane}
        testID={`pane-${pane}`}
        className={`justify-center rounded-full px-2.5 ${isSelected ? 'bg-tint' : ''} ${isWide ? 'py-1' : ''}`}
        onPress={() => onSelectPane(pane)}
      >
        <AppText variant={isWide ? 'label' : 'caption'} color={isSelected ? 'link' : 'muted'}>
          {PANE_TITLES[pane]}
        </AppText>
      </Pressable>
    );
  }

  function renderTitle(pane: Pane): ReactElement {
    return (
      <AppText variant="label" color="muted" className="w-[360px] text-center">
        {PANE_TITLES[pane]}
      </AppText>
    );
  }

  if (!isWide) return <View className="h-6 flex-row justify-center">{PANES.map(renderTab)}</View>;
  return (
    <View className="h-11 flex-row items-center justify-center gap-6">
      {renderTitle('app')}
      <View className="w-[360px] flex-row justify-center gap-1">
        {renderTab('chat')}
        {renderTab('notes')}
      </View>
      {renderTitle('controls')}
    </View>
  );
}
