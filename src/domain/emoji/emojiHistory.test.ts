import { getEmojiCatalog } from './emojiCatalog';
import {
  choosePreferredVariants,
  emojiHistoryStore,
  MAX_RECENT_COUNT,
  recordRecentEmoji,
} from './emojiHistory';

const choices = choosePreferredVariants(getEmojiCatalog(15), {});

beforeEach(() => emojiHistoryStore.setState(emojiHistoryStore.getInitialState()));

test('moves a repeated emoji to the front', () => {
  [choices[0], choices[1], choices[0]].forEach(recordRecentEmoji);

  expect(emojiHistoryStore.getState().recentChoices).toEqual([choices[0], choices[1]]);
});

test('drops the oldest emoji above MAX_RECENT_COUNT', () => {
  choices.slice(0, MAX_RECENT_COUNT + 1).forEach(recordRecentEmoji);

  expect(emojiHistoryStore.getState().recentChoices).toEqual(
    choices.slice(1, MAX_RECENT_COUNT + 1).reverse(),
  );
});
