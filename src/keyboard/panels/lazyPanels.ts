import { createElement, type FunctionComponent } from 'react';

/** Unlike `React.lazy`, it loads synchronously, so a panel opens without an empty frame. */
function createLazyPanel<Props extends object>(
  loadPanel: () => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function LazyPanel(props) {
    return createElement(loadPanel(), props);
  };
}

// The keyboard's first render shows none of these, so each is evaluated when it first opens.

export const OpenPanel = createLazyPanel(
  (): typeof import('./OpenPanel').OpenPanel => require('./OpenPanel').OpenPanel,
);
export const SearchPanel = createLazyPanel(
  (): typeof import('./SearchPanel').SearchPanel => require('./SearchPanel').SearchPanel,
);
export const LiveLimitPanel = createLazyPanel(() => require('./LiveLimitPanel').LiveLimitPanel);
export const ReceivePanel = createLazyPanel(() => require('../receive/ReceivePanel').ReceivePanel);
export const VoicePanel = createLazyPanel(() => require('../voice/VoicePanel').VoicePanel);
