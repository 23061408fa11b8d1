import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Footnote } from '@/components/Footnote';
import { LanguageTile } from '@/components/LanguageTile';
import { LinkRow } from '@/components/LinkRow';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { ToggleRow } from '@/components/ToggleRow';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import type { Settings } from '@/persistence/settingsSchema';

import { LayoutSheet } from './LayoutSheet';
import { useKeyboardSettingsViewModel } from './useKeyboardSettingsViewModel';

type ToggleKey = Extract<keyof Settings, `has${string}`>;

const KEYBOARD_SIZES: Settings['keyboardSize'][] = ['short', 'medium', 'tall'];

export function KeyboardSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguageNames();
  const { settings, saveSettings, editedLayout, ...viewModel } = useKeyboardSettingsViewModel();

  function renderToggle(key: ToggleKey): ReactElement {
    return (
      <ToggleRow
        title={t(`settings.keyboard.${key}.title`)}
        subtitle={t(`settings.keyboard.${key}.hint`)}
        isOn={settings[key]}
        onChange={(isOn) => saveSettings({ [key]: isOn })}
      />
    );
  }

  return (
    <Screen title={t('settings.keyboard.title')}>
      <Card>
        {renderToggle('hasAutoCapitalization')}
        {renderToggle('hasSuggestions')}
        {renderToggle('hasAutocorrect')}
        {renderToggle('hasBackTranslation')}
      </Card>

      <SectionTitle>{t('settings.keyboard.sections.keys')}</SectionTitle>
      <Card>
        {renderToggle('hasHaptics')}
        {renderToggle('hasKeyPreviews')}
        {renderToggle('hasNumberRow')}
        <View className="px-4 pb-2 pt-3">
          <AppText variant="strong">{t('settings.keyboard.height')}</AppText>
          <View
            role="radiogroup"
            aria-label={t('settings.keyboard.height')}
            className="flex-row flex-wrap gap-x-2"
          >
            {KEYBOARD_SIZES.map((keyboardSize) => (
              <Chip
                key={keyboardSize}
                label={t(`settings.keyboard.sizes.${keyboardSize}`)}
                isSelected={keyboardSize === settings.keyboardSize}
                onPress={() => saveSettings({ keyboardSize })}
              />
            ))}
          </View>
        </View>
      </Card>

      <SectionTitle>{t('settings.keyboard.sections.layouts')}</SectionTitle>
      <Card>
        {viewModel.layouts.map(({ languageCode, name }) => (
          <LinkRow
            key={languageCode}
            title={getLanguageName(languageCode)}
            subtitle={name}
            leading={<LanguageTile language={languageCode} />}
            onPress={() => viewModel.openLayoutSheet(languageCode)}
          />
        ))}
        {viewModel.hasHiddenLayouts && (
          <ListRow
            title={t('settings.keyboard.showAllLayouts')}
            titleColor="link"
            onPress={viewModel.showAllLayouts}
          />
        )}
      </Card>
      <Footnote>{t('settings.keyboard.layoutHint')}</Footnote>

      {editedLayout && (
        <LayoutSheet
          selectedLayout={editedLayout}
          onSelectLayout={viewModel.saveLayout}
          onClose={viewModel.closeLayoutSheet}
        />
      )}
    </Screen>
  );
}
