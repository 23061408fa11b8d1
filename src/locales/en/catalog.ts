import common from './common.json';
import emoji from './emoji.json';
import home from './home.json';
import keyboard from './keyboard.json';
import keys from './keys.json';
import models from './models.json';
import pairs from './pairs.json';
import phrases from './phrases.json';
import privacy from './privacy.json';
import selection from './selection.json';
import settings from './settings.json';
import setup from './setup.json';
import themes from './themes.json';
import translation from './translation.json';
import upgrade from './upgrade.json';
import voice from './voice.json';

export const en = {
  common,
  emoji,
  home,
  keyboard,
  keys,
  models,
  pairs,
  phrases,
  privacy,
  selection,
  settings,
  setup,
  themes,
  translation,
  upgrade,
  voice,
};
