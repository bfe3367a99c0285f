import { upperCase } from '@set-defteri/domain/text';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE } from '../tokens';

/** Stands for a person at the start of a row. */
export function Initials({ name }: { name: string }) {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return (
    <View aria-hidden style={useStyles().box}>
      <Text variant="digits" tone="muted" maxFontSizeMultiplier={1.2}>
        {upperCase(first + (others.at(-1) ?? ''), useLanguage())}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.radius,
    backgroundColor: colors.pressed,
  },
}));
