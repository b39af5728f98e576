import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices } from '../services';
import type { Theme } from './tokens';

/** The scheme that the user chose, whatever `ThemeScope` encloses the caller. */
export function useAppColorScheme(): Theme['scheme'] {
  const { appearance } = useStore(useAppServices().preferences.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
