import { useReducer, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import { UI_LANGUAGES } from '@/constants/languages';
import { PURCHASE_STATES } from '@/domain/pro/entitlement';

import type { FakeRuntime } from '../scenario';
import { readPreviewOptions, restartPreview } from './previewOptions';

const SLOW_ENGINE_DELAY_MS = 3000;

interface ChoiceProps<Option> {
  title: string;
  options: readonly Option[];
  getSelectedOption(): string | undefined;
  onSelect(option: Option): void;
}

function Choice<Option extends string>({
  title,
  options,
  getSelectedOption,
  onSelect,
}: ChoiceProps<Option>): ReactElement {
  // The fakes are plain objects, so a change in them does not render.
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View className="flex-row flex-wrap gap-x-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === getSelectedOption()}
            onPress={() => {
              onSelect(option);
              renderAgain();
            }}
          />
        ))}
      </View>
    </>
  );
}

/** Changes what the fakes report. */
export function Controls({ runtime }: { runtime: FakeRuntime }): ReactElement {
  const { billing, clock, device, inputMethod, network, recognizer, translator } = runtime.services;
  // The app changes the fakes too: by a purchase, by the permission prompt, by hiding the keyboard.
  useStore(runtime.stores.entitlement);
  const session = useStore(inputMethod.store, (state) => state.session);

  function getEngineBehavior(): string {
    if (translator.isFailing) return 'failing';
    return translator.delayMs > 0 ? 'slow' : 'normal';
  }

  function startNextDay(): void {
    clock.advanceDays(1);
    device.focusHostApp();
  }

  return (
    <ScrollView contentContainerClassName="p-4">
      <View className="flex-row flex-wrap gap-x-1.5">
        <Button
          size="small"
          label="Fresh install"
          onPress={() => restartPreview({ isFreshInstall: true, pane: 'app' })}
        />
        <Button size="small" label="Reset" onPress={() => restartPreview({})} />
        <Button size="small" label="Next day" onPress={startNextDay} />
      </View>
      <Choice
        title="Subscription"
        options={PURCHASE_STATES}
        getSelectedOption={() => billing.state}
        onSelect={(state) => billing.setState(state)}
      />
      <Choice
        title="Network"
        options={['unmetered', 'metered', 'offline']}
        getSelectedOption={() => network.state}
        onSelect={(state) => network.setState(state)}
      />
      <Choice
        title="Microphone permission"
        options={['granted', 'undetermined', 'denied']}
        getSelectedOption={() => recognizer.permission}
        onSelect={(permission) => Object.assign(recognizer, { permission })}
      />
      <Choice
        title="Engine"
        options={['normal', 'slow', 'failing']}
        getSelectedOption={getEngineBehavior}
        onSelect={(behavior) =>
          Object.assign(translator, {
            delayMs: behavior === 'slow' ? SLOW_ENGINE_DELAY_MS : 0,
            isFailing: behavior === 'failing',
          })
        }
      />
      <Choice
        title="Field type"
        options={['message', 'text', 'email', 'url', 'password', 'number', 'phone', 'date']}
        getSelectedOption={() => session?.fieldType}
        onSelect={(fieldType) => inputMethod.focusField({ fieldType })}
      />
      <Choice
        title="Phone language"
        options={UI_LANGUAGES}
        getSelectedOption={() => runtime.i18n.language}
        onSelect={(languageTag) => restartPreview({ ...readPreviewOptions(), languageTag })}
      />
    </ScrollView>
  );
}
