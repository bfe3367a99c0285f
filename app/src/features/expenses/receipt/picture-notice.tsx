import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useStrings, useWording } from '../../../core/i18n';
import {
  Button,
  Icon,
  LoadingState,
  makeStyles,
  SIZE,
  Stack,
  Text,
  type Action,
  type Glyph,
  type Tone,
} from '../../../ui';
import { strings } from './strings';

interface PictureNoticeProps {
  /** Without one, it takes the room that its parent has left. */
  height?: number;
  icon?: Glyph;
  tone?: Tone;
  /** Without one, the picture is on its way. */
  message?: string;
  children?: ReactNode;
}

/** Holds a picture's place, so that nothing jumps when it arrives. */
export function PictureNotice({ height, icon, tone = 'muted', message, children }: PictureNoticeProps) {
  const styles = useStyles();
  return (
    <Stack gap={12} pad={16} grow={height === undefined} style={[styles.notice, { minHeight: height }]}>
      {icon && <Icon icon={icon} size={32} tone={tone} />}
      {message ? (
        <Text tone={tone} align="center" style={styles.words}>
          {message}
        </Text>
      ) : (
        <LoadingState />
      )}
      {children}
    </Stack>
  );
}

export function PictureFailure({ height, error, onRetry }: { height?: number; error: Error; onRetry: Action }) {
  const t = useStrings(strings);
  const word = useWording();
  return (
    <PictureNotice height={height} icon={ImageOff} message={word(error)}>
      <Button label={t('retry')} onPress={onRetry} />
    </PictureNotice>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
  },
  words: { maxWidth: 280 },
}));
