import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row } from './layout';
import { useWide } from './theme';

interface ButtonBarProps {
  /** The main one last. */
  buttons: ButtonProps[];
  /** Takes the whole line on a desk too, where they otherwise keep to its end. */
  fill?: boolean;
}

/** Buttons side by side. One that does not fit takes a line of its own. */
export function ButtonBar({ buttons, fill }: ButtonBarProps) {
  const style = useWide() && !fill ? styles.hugging : styles.filling;
  return (
    <Row gap={8} justify="end" wrap>
      {buttons.map((button) => (
        <View key={button.label} style={style}>
          <Button {...button} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  hugging: { minWidth: 144 },
  filling: { minWidth: 144, flexGrow: 1, flexShrink: 1 },
});
