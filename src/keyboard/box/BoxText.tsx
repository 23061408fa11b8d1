import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { getTextDirection } from '@/domain/text/textDirection';
import type { TextBox } from '@/domain/typing/textBox';

import { MESSAGE_LINE_HEIGHT } from '../keyboardMetrics';
import { useSession } from '../session/sessionContext';
import { splitIntoChunks, splitIntoWords, type TextSlice } from './textChunks';

interface SliceProps extends TextSlice {
  onPressWord(word: TextSlice): void;
}

/** React Native cannot map a touch to a text offset, so each word is its own touch target. */
const Word = memo(function Word({ onPressWord, ...word }: SliceProps): ReactElement {
  return (
    <Text role="none" onPress={() => onPressWord(word)}>
      {word.text}
    </Text>
  );
});

/** A text of its own, because React Native attaches all children of a changed view again. */
const Chunk = memo(function Chunk({ onPressWord, ...chunk }: SliceProps): ReactElement {
  return (
    <Text>
      {splitIntoWords(chunk).map((word) => (
        <Word key={word.start} {...word} onPressWord={onPressWord} />
      ))}
    </Text>
  );
});

const CARET = <View className="-mx-px h-[17px] w-0.5 translate-y-[3px] bg-accent" />;

interface BoxTextProps {
  box: TextBox;
  label: string;
  placeholder: string;
  maxLineCount: number;
}

/** The part that renders at each keystroke. A tap moves the caret to the end of a word. */
function BoxContent({ box, label, placeholder }: Omit<BoxTextProps, 'maxLineCount'>): ReactElement {
  const { typing } = useSession();
  const { text, cursor } = useStore(box.store);

  const pressWord = useCallback(
    (word: TextSlice): void => {
      typing.finishWord(() => {
        const start = word.start < 0 ? box.getText().length + word.start : word.start;
        const end = start + word.text.trimEnd().length;
        // A second tap on a word reaches its start.
        box.setCursor(end === box.store.getState().cursor ? start : end);
      });
    },
    [box, typing],
  );

  function renderChunks(slice: TextSlice): ReactElement[] {
    return splitIntoChunks(slice).map((chunk) => (
      <Chunk key={chunk.start} {...chunk} onPressWord={pressWord} />
    ));
  }

  return (
    <Pressable
      testID="box-text"
      aria-label={text ? `${label}: ${text}` : label}
      onPress={() => typing.finishWord(() => box.setCursor(box.getText().length))}
    >
      <AppText variant="message" color={text ? 'foreground' : 'muted'} aria-hidden>
        {renderChunks({ text: text.slice(0, cursor), start: 0 })}
        {CARET}
        {text
          ? renderChunks({ text: text.slice(cursor), start: cursor - text.length })
          : placeholder}
      </AppText>
    </Pressable>
  );
}

/** Draws the text and the caret of `box`, and scrolls to keep the caret in view. */
export function BoxText({ maxLineCount, ...contentProps }: BoxTextProps): ReactElement {
  const { box, placeholder } = contentProps;
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight = maxLineCount * MESSAGE_LINE_HEIGHT;
  const direction = useStore(box.store, ({ text }) => getTextDirection(text || placeholder));
  // The caret's position on screen is unknown, so its share of the text stands in for it.
  const scrollOffset = useStore(box.store, ({ text, cursor }) =>
    Math.round(Math.max(0, contentHeight - maxHeight) * (cursor / (text.length || 1))),
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      style={{ maxHeight, direction }}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <BoxContent {...contentProps} />
    </ScrollView>
  );
}
