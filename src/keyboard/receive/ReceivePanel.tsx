import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DirectionalText } from '@/components/DirectionalText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { WarningLine } from '@/components/WarningLine';

import { useBanner } from '../banner/useBanner';
import { ClearButton } from '../box/ClearButton';
import { useMicrophoneButton } from '../voice/useMicrophoneButton';
import { useReceiveViewModel, type ReceiveViewModel } from './useReceiveViewModel';

function SourceCard({ text, sourceName, startEditing }: ReceiveViewModel): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-[2] rounded-2xl bg-card pb-2">
      <View className="flex-row items-center ps-3.5">
        <AppText variant="label" color="muted" numberOfLines={1} className="flex-1">
          {sourceName}
        </AppText>
        <IconButton
          icon="create-outline"
          iconSize={20}
          color="muted"
          label={t('keyboard.receive.edit')}
          onPress={startEditing}
        />
        <ClearButton isDisabled={text === ''} />
      </View>
      <ScrollView className="-mt-1.5" keyboardShouldPersistTaps="always">
        <Pressable className="px-3.5 active:opacity-70" onPress={startEditing}>
          <DirectionalText
            testID="received-text"
            variant="message"
            color={text ? 'foreground' : 'muted'}
          >
            {text || t('keyboard.receive.placeholder')}
          </DirectionalText>
        </Pressable>
      </ScrollView>
    </View>
  );
}

function ResultCard(viewModel: ReceiveViewModel): ReactElement {
  const { outcome, isStale, isPending, warning, placeholder, targetName, attribution } = viewModel;
  const banner = useBanner();
  if (banner) return <Notice {...banner} className="flex-[3] rounded-2xl bg-card px-3.5" />;

  return (
    <View className="flex-[3] gap-1 rounded-2xl bg-tint px-3.5 pb-2 pt-3">
      <View className="h-5 flex-row items-center justify-between gap-2">
        <AppText variant="label" color="link" numberOfLines={1} className="shrink">
          {targetName}
        </AppText>
        {isPending && <Spinner size={16} color="link" />}
        {outcome && !isPending && <AppText variant="caption">{attribution}</AppText>}
      </View>
      <ScrollView keyboardShouldPersistTaps="always">
        {outcome ? (
          <DirectionalText
            testID="preview-text"
            variant="largeResult"
            color={isStale ? 'muted' : 'foreground'}
          >
            {outcome.text}
          </DirectionalText>
        ) : (
          <AppText color="muted">{placeholder}</AppText>
        )}
      </ScrollView>
      {warning !== null && <WarningLine warning={warning} />}
    </View>
  );
}

export function ReceivePanel(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useReceiveViewModel();
  const { icon, label, onPress } = useMicrophoneButton();
  const { isCopied, isStale, isLandscape, text } = viewModel;

  return (
    <View className="flex-1 gap-1.5 px-1.5 pb-1.5">
      <View className={`flex-1 gap-1.5 ${isLandscape ? 'flex-row' : ''}`}>
        <SourceCard {...viewModel} />
        <ResultCard {...viewModel} />
      </View>
      <View className="flex-row gap-1.5">
        <Button
          variant={text ? 'secondary' : 'primary'}
          icon="clipboard-outline"
          label={t('keyboard.receive.paste')}
          onPress={viewModel.pasteText}
        />
        <Pressable
          role="button"
          aria-label={label}
          className="w-[50px] items-center justify-center rounded-xl bg-tint active:opacity-70"
          onPress={onPress}
        >
          <Icon name={icon} size={20} color="link" />
        </Pressable>
        <Button
          className="flex-1"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'keyboard.receive.copied' : 'keyboard.receive.copy')}
          disabled={isStale}
          onPress={viewModel.copyTranslation}
        />
      </View>
    </View>
  );
}
