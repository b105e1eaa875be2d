import { createContext, useContext } from 'react';
import { createFormat, type Format } from './format';
import type { Translated } from './translated';

export const FormatContext = createContext<Format>(createFormat('en', [], null));

export function useFormat(): Format {
  return useContext(FormatContext);
}

export function useStrings<Strings>(strings: Translated<Strings>): Strings {
  return useFormat().strings(strings);
}
