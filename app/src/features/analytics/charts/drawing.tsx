import { StyleSheet, View, type ViewProps } from 'react-native';

/** The browser's attribute, for which React Native has no type. */
const INERT = { inert: true };

/** Holds a chart as a mere picture. The library's own targets have no names, so nothing may reach them. */
export const Drawing = ({ style, children }: Pick<ViewProps, 'style' | 'children'>) => (
  <View aria-hidden {...INERT} style={[styles.drawing, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({ drawing: { overflow: 'hidden', pointerEvents: 'none' } });
