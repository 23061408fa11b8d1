import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import { UI_LANGUAGES } from '@/constants/languages';
import { PURCHASE_STATES } from '@/domain/pro/entitlement';

import type { FakeRuntime } from '../scenario';
import { restartPreview } from './previewOptions';

const SLOW_ENGINE_DELAY_MS = 3000;

interface ChoiceProps<Option> {
  title: string;
  options: readonly Option[];
  initialOption?: string;
  onSelect(option: Option): void;
}

function Choice<Option extends string>({
  title,
  options,
  initialOption = options[0],
  onSelect,
}: ChoiceProps<Option>): ReactElement {
  const [selectedOption, setSelectedOption] = useState(initialOption);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View className="flex-row flex-wrap gap-x-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => {
              setSelectedOption(option);
              onSelect(option);
            }}
          />
        ))}
      </View>
    </>
  );
}

/** Changes what the fakes report. */
export function Controls({ runtime }: { runtime: FakeRuntime }): ReactElement {
  const { billing, clock, inputMethod, network, recognizer, translator } = runtime.services;
  return (
    <ScrollView contentContainerClassName="p-4">
      <View className="flex-row flex-wrap gap-x-1.5">
        <Button
          size="small"
          label="Fresh install"
          onPress={() => restartPreview({ isFreshInstall: true, pane: 'app' })}
        />
        <Button size="small" label="Reset" onPress={() => restartPreview({})} />
        <Button size="small" label="Next day" onPress={() => clock.advanceDays(1)} />
      </View>
      <Choice
        title="Subscription"
        options={PURCHASE_STATES}
        onSelect={(state) => billing.setState(state)}
      />
      <Choice
        title="Network"
        options={['unmetered', 'metered', 'offline']}
        onSelect={(state) => network.setState(state)}
      />
      <Choice
        title="Microphone permission"
        options={['granted', 'undetermined', 'denied']}
        onSelect={(permission) => Object.assign(recognizer, { permission })}
      />
      <Choice
        title="Engine"
        options={['normal', 'slow', 'failing']}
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
        onSelect={(fieldType) => inputMethod.focusField({ fieldType })}
      />
      <Choice
        title="Phone language"
        options={UI_LANGUAGES}
        initialOption={runtime.i18n.language}
        onSelect={(languageTag) => restartPreview({ languageTag })}
      />
    </ScrollView>
  );
}
