import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { COLORS, SIZE, type Colors, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('dark');
const WideContext = createContext(false);

/** Follows the device, unless given a scheme: a camera's screen is always dark. */
export function Theme({ scheme, children }: { scheme?: Scheme; children: ReactNode }) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width } = useWindowDimensions();
  return (
    <SchemeContext value={scheme ?? deviceScheme}>
      <WideContext value={width >= SIZE.wide}>{children}</WideContext>
    </SchemeContext>
  );
}

export const useScheme = (): Scheme => use(SchemeContext);
export const useColors = (): Colors => COLORS[useScheme()];

/** Whether this is a desk rather than a phone. */
export const useWide = (): boolean => use(WideContext);

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = { dark: StyleSheet.create(build(COLORS.dark)), light: StyleSheet.create(build(COLORS.light)) };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
