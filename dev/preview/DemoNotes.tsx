import { useEffect, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SelectionRoot } from '@/selection/SelectionRoot';

import type { FakeRuntime } from '../scenario';

const INITIAL_NOTE = 'The train leaves at 7:45 from platform 2.';
const MAX_SHOWN_LENGTH = 5000;

/** Another app's note, which opens the real Selection root. */
export function DemoNotes({ runtime }: { runtime: FakeRuntime }): ReactElement {
  const { selectionHost } = runtime.services;
  const { text, isSheetOpen } = useStore(selectionHost.store);

  useEffect(() => selectionHost.store.setState({ text: INITIAL_NOTE }), [selectionHost]);

  return (
    <View className="flex-1 bg-[#F6F1E4]">
      <View className="gap-3 p-5">
        <AppText variant="heading" color="background">
          Notes
        </AppText>
        <TextInput
          multiline
          testID="note-text"
          className="h-24 text-[16px]"
          value={text.slice(0, MAX_SHOWN_LENGTH)}
          onChangeText={(newText) => selectionHost.store.setState({ text: newText })}
        />
        <View className="flex-row gap-2">
          <Button
            size="small"
            label="Translate selection"
            onPress={() => selectionHost.openSheet({ text, isEditable: true })}
          />
          <Button
            size="small"
            label="Share to Sotto"
            onPress={() => selectionHost.openSheet({ text, isEditable: false })}
          />
        </View>
      </View>
      {isSheetOpen && (
        <View className="absolute inset-0">
          <SelectionRoot runtime={runtime} />
        </View>
      )}
    </View>
  );
}
