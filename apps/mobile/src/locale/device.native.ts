// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { Direction } from './translator';

export function preferredLanguages(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function applyLanguage(_language: string, direction: Direction): void {
  I18nManager.allowRTL(direction === 'rtl');
}
