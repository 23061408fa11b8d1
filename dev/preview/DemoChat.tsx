import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { isPasswordField } from '@/domain/typing/field';
import { KeyboardRoot } from '@/keyboard/KeyboardRoot';

import type { FakeRuntime } from '../scenario';

const PREVIEW_HINT =
  'Click the keys, then Translate and Insert. The real engine runs only on a phone, so here a translation is your text after a tag such as [es].';

interface DemoChatProps {
  runtime: FakeRuntime;
  hasHint: boolean;
}

/** Another app's chat screen, with the real keyboard root under it. */
export function DemoChat({ runtime, hasHint }: DemoChatProps): ReactElement {
  const { inputMethod } = runtime.services;
  const { session, field, sentMessages, keyboardHeight } = useStore(inputMethod.store);
  const isMasked = session !== null && isPasswordField(session.fieldType);
  const shownText = isMasked ? '•'.repeat(field.text.length) : field.text;

  useEffect(() => inputMethod.focusField(), [inputMethod]);

  return (
    <View className="flex-1 bg-[#0F0F13]">
      <Pressable
        testID="chat-history"
        className="flex-1 justify-end gap-2 overflow-hidden px-3"
        onPress={() => inputMethod.hideKeyboard()}
      >
        {hasHint && (
          <AppText variant="secondary" className="mb-auto px-3 pt-5 text-center">
            {PREVIEW_HINT}
          </AppText>
        )}
        <AppText variant="message" className="self-start rounded-2xl bg-card px-3 py-2">
          ¿Nos vemos mañana en el mercado?
        </AppText>
        {sentMessages.map((message, index) => (
          <AppText
            key={index}
            variant="message"
            className="self-end rounded-2xl bg-primary px-3 py-2"
          >
            {message}
          </AppText>
        ))}
      </Pressable>
      <View className="flex-row items-center py-2 ps-3">
        <Pressable
          testID="chat-field"
          className="min-h-10 flex-1 justify-center rounded-[20px] bg-card px-4 py-2"
          onPress={() => session ?? inputMethod.focusField({ text: field.text })}
        >
          {shownText ? (
            <AppText variant="message" numberOfLines={3}>
              {shownText.slice(0, field.cursor)}
              {session && <View className="-mx-px h-[18px] w-0.5 translate-y-[3px] bg-accent" />}
              {shownText.slice(field.cursor)}
            </AppText>
          ) : (
            <AppText variant="message" color="muted">
              Message
            </AppText>
          )}
        </Pressable>
        <IconButton
          icon="send"
          color="muted"
          label="Send message"
          onPress={() => inputMethod.sendMessage()}
        />
      </View>
      <View
        testID="keyboard"
        className={session ? '' : 'hidden'}
        style={{ height: keyboardHeight }}
      >
        <KeyboardRoot runtime={runtime} />
      </View>
    </View>
  );
}
