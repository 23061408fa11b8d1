import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getTextDirection } from '@/domain/text/textDirection';

import { CharacterCounter } from '../box/CharacterCounter';
import { TwoRowCard } from '../draft/TwoRowCard';
import { MESSAGE_LINE_HEIGHT } from '../keyboardMetrics';
import { useVoiceViewModel } from './useVoiceViewModel';

const STOP_BUTTON_SIZE = 76;

function LevelRing({ size, opacity }: { size: number; opacity: number }): ReactElement {
  return (
    <View
      className="absolute rounded-full bg-primary"
      style={{ width: size, height: size, opacity }}
    />
  );
}

export function VoicePanel(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoiceViewModel();
  const { settledText, partialText, level, isLandscape } = voice;
  const scrollRef = useRef<ScrollView>(null);

  const transcript = (
    <>
      <ScrollView
        ref={scrollRef}
        className="my-[9px] flex-1"
        style={{
          maxHeight: MESSAGE_LINE_HEIGHT * (isLandscape ? 1 : 2),
          direction: getTextDirection(settledText + partialText),
        }}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <AppText testID="transcript" variant="message">
          {settledText}
          <AppText variant="message" color="muted">
            {settledText || partialText ? partialText : t('keyboard.voice.placeholder')}
          </AppText>
        </AppText>
      </ScrollView>
      <View className="pe-3">
        <CharacterCounter length={voice.graphemeCount} />
      </View>
    </>
  );

  return (
    <>
      <TwoRowCard
        boxRow={transcript}
        previewRow={<AppText color="muted">{t('keyboard.voice.translatesLater')}</AppText>}
      />
      <View className={`flex-1 items-center justify-center ${isLandscape ? 'flex-row gap-4' : ''}`}>
        <View className="h-[132px] w-[132px] items-center justify-center">
          <LevelRing size={STOP_BUTTON_SIZE + 24 + level * 32} opacity={0.14} />
          <LevelRing size={STOP_BUTTON_SIZE + 12 + level * 16} opacity={0.28} />
          <Pressable
            role="button"
            aria-label={t('keyboard.topBar.stopDictation')}
            className="items-center justify-center rounded-full bg-primary active:opacity-70"
            style={{ width: STOP_BUTTON_SIZE, height: STOP_BUTTON_SIZE }}
            onPress={voice.stopDictation}
          >
            <View className="h-5 w-5 rounded bg-on-primary" />
          </Pressable>
        </View>
        <View className="items-center gap-1">
          <AppText variant="strong">
            {t('keyboard.voice.listening', { language: voice.languageName })}
          </AppText>
          <AppText variant="secondary">
            {t('keyboard.voice.secondsLeft', { seconds: voice.remainingSeconds })}
          </AppText>
        </View>
      </View>
    </>
  );
}
