import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { FunctionKey, Key, TextKey } from '@/domain/layouts/key';
import type { ShiftState } from '@/domain/layouts/keyAction';
import { ZERO_WIDTH_JOINER, ZERO_WIDTH_NON_JOINER } from '@/domain/layouts/keyText';

export type KeyVariant = 'letter' | 'function' | 'primary';

/** Primitive values only, so that a memoized key re-renders only when its look changes. */
export interface KeyAppearance {
  variant: KeyVariant;
  accessibilityLabel: string;
  label?: string;
  icon?: IconName;
  /** True if `label` is a language name, which is muted and can be truncated. */
  isSpaceBar?: boolean;
}

export interface KeyAppearanceOptions {
  shiftState: ShiftState;
  isPad: boolean;
  scriptLabel: string;
  latinToggleLabel: string | null;
  spaceLabel: string;
  actionIcon: IconName;
  actionLabel: string;
}

/** A screen reader pronounces every character except the invisible ones. */
export function getSpokenText(text: string, t: TFunction): string {
  if (text === ZERO_WIDTH_NON_JOINER) return t('keys.nonJoiner');
  return text === ZERO_WIDTH_JOINER ? t('keys.joiner') : text;
}

function getTextKeyAppearance(key: TextKey, isShifted: boolean, t: TFunction): KeyAppearance {
  return {
    variant: key.isSecondary ? 'function' : 'letter',
    label: isShifted ? key.shiftedLabel : key.label,
    accessibilityLabel: getSpokenText(isShifted ? key.shiftedText : key.text, t),
  };
}

function getShiftAppearance(shiftState: ShiftState, t: TFunction): KeyAppearance {
  switch (shiftState) {
    case 'off':
      return { variant: 'function', icon: 'arrow-up', accessibilityLabel: t('keys.shift') };
    case 'on':
      return { variant: 'letter', icon: 'arrow-up-circle', accessibilityLabel: t('keys.shiftOn') };
    case 'locked':
      return {
        variant: 'primary',
        icon: 'arrow-up-circle',
        accessibilityLabel: t('keys.capsLockOn'),
      };
  }
}

function getFunctionKeyAppearance(
  { id }: FunctionKey,
  options: KeyAppearanceOptions,
  t: TFunction,
): KeyAppearance {
  const variant = 'function';
  switch (id) {
    case 'shift':
      return getShiftAppearance(options.shiftState, t);
    case 'space': {
      const accessibilityLabel = t('keys.space');
      return options.isPad
        ? { variant, label: '␣', accessibilityLabel }
        : { variant: 'letter', label: options.spaceLabel, isSpaceBar: true, accessibilityLabel };
    }
    case 'action':
      return {
        variant: 'primary',
        icon: options.actionIcon,
        accessibilityLabel: options.actionLabel,
      };
    case 'backspace':
      return { variant, icon: 'backspace-outline', accessibilityLabel: t('keys.backspace') };
    case 'globe':
      return { variant, icon: 'globe-outline', accessibilityLabel: t('keys.globe') };
    case 'symbols':
      return { variant, label: '?123', accessibilityLabel: t('keys.symbols') };
    case 'moreSymbols':
      return { variant, label: '=\\<', accessibilityLabel: t('keys.moreSymbols') };
    case 'letters':
      return { variant, label: options.scriptLabel, accessibilityLabel: t('keys.letters') };
    case 'latin': {
      const label = options.latinToggleLabel ?? '';
      return { variant, label, accessibilityLabel: t('keys.latin', { label }) };
    }
  }
}

export function getKeyAppearance(
  key: Key,
  options: KeyAppearanceOptions,
  t: TFunction,
): KeyAppearance {
  return key.type === 'text'
    ? getTextKeyAppearance(key, options.shiftState !== 'off', t)
    : getFunctionKeyAppearance(key, options, t);
}
