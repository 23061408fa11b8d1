import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/runtime';
import { emojiHistoryStore } from '@/domain/emoji/emojiHistory';

import { createFakeRuntime } from '../../../dev/scenario';
import { EmojiPanel } from './EmojiPanel';
import { EmojiSearchResults } from './EmojiSearchResults';

const onPickEmoji = jest.fn();
const onOpenSearch = jest.fn();

function renderWithRuntime(element, runtime = createFakeRuntime()) {
  render(<RuntimeProvider runtime={runtime}>{element}</RuntimeProvider>);
}

async function renderPanel() {
  renderWithRuntime(
    <EmojiPanel onPickEmoji={onPickEmoji} onOpenSearch={onOpenSearch} footer={null} />,
  );
  fireEvent(screen.getByTestId('emoji-panel'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 240 } },
  });
  // Icons load their font after they mount.
  await act(async () => undefined);
}

function renderResults(query, runtime) {
  renderWithRuntime(
    <EmojiSearchResults query={query} languageCode="es" onPickEmoji={onPickEmoji} />,
    runtime,
  );
}

/** Opens the panel with a waving hand, which has skin tones, among the recent emoji. */
async function renderPanelWithRecentHand() {
  renderResults('waving hand');
  fireEvent.press(screen.getByLabelText('waving hand'));
  await renderPanel();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  emojiHistoryStore.setState(emojiHistoryStore.getInitialState());
});

describe('EmojiPanel', () => {
  test('picks the pressed emoji', async () => {
    await renderPanel();
    fireEvent.press(screen.getByRole('button', { name: 'grinning face' }));

    expect(onPickEmoji).toHaveBeenCalledWith('😀');
  });

  test('renders only the first rows', async () => {
    await renderPanel();

    expect(screen.getAllByRole('button').length).toBeLessThan(60);
  });

  test('opens the search', async () => {
    await renderPanel();
    fireEvent.press(screen.getByLabelText('Search emoji'));

    expect(onOpenSearch).toHaveBeenCalledTimes(1);
  });

  test('selects the pressed category', async () => {
    await renderPanel();
    fireEvent.press(screen.getByRole('tab', { name: 'Flags' }));

    expect(screen.getByRole('tab', { name: 'Flags' })).toBeSelected();
  });

  test('does not add a recent emoji to the open grid', async () => {
    await renderPanel();
    fireEvent.press(screen.getByLabelText('grinning face'));

    expect(screen.queryByRole('tab', { name: 'Recently used' })).toBeNull();
  });

  test('opens on the recent emoji after a pick', async () => {
    await renderPanelWithRecentHand();

    expect(screen.getByRole('tab', { name: 'Recently used' })).toBeSelected();
  });

  test('picks a skin tone after a long press', async () => {
    await renderPanelWithRecentHand();
    fireEvent(screen.getByLabelText('waving hand'), 'longPress');
    fireEvent.press(screen.getByLabelText('waving hand, dark skin tone'));

    expect(onPickEmoji).toHaveBeenLastCalledWith('👋🏿');
  });

  test('closes the skin tones on a press outside them', async () => {
    await renderPanelWithRecentHand();
    fireEvent(screen.getByLabelText('waving hand'), 'longPress');
    fireEvent.press(screen.getByLabelText('Close skin tones'));

    expect(screen.queryByLabelText('waving hand, dark skin tone')).toBeNull();
  });

  test('offers the chosen skin tone from then on', async () => {
    await renderPanelWithRecentHand();
    fireEvent(screen.getByLabelText('waving hand'), 'accessibilityAction');
    fireEvent.press(screen.getByLabelText('waving hand, medium skin tone'));
    renderResults('waving hand');

    expect(screen.getByText('👋🏽')).toBeOnTheScreen();
  });
});

describe('EmojiSearchResults', () => {
  test('picks a result of the source language', () => {
    renderResults('gato');
    fireEvent.press(screen.getByLabelText('cat'));

    expect(onPickEmoji).toHaveBeenCalledWith('🐈');
  });

  test.each([
    [' ', 'Type a word to find emoji'],
    ['qzx', 'No emoji found. Try another word.'],
  ])('for the query "%s" shows "%s"', (query, expected) => {
    renderResults(query);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('omits emoji that the phone cannot draw', () => {
    const runtime = createFakeRuntime();
    runtime.services.device.emojiVersion = 13;
    renderResults('melting', runtime);

    expect(screen.queryByLabelText('melting face')).toBeNull();
  });
});
