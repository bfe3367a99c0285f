import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { Icon, makeStyles, ProgressBar, Row, SIZE, Stack, Text, Touchable } from '../../../ui';
import { DraftThumbnail } from '../draft-picture';
import { STANDINGS, standingStrings } from '../standing';
import { strings } from './strings';
import type { Intake } from './use-intake';

/** The batch so far, each frame marked with how far its reading has come. */
export function BatchStrip({ batch, arriving, review }: Pick<Intake, 'batch' | 'arriving' | 'review'>) {
  const t = useStrings(strings);
  const word = useStrings(standingStrings);
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  if (batch.length + arriving === 0) return null;

  return (
    <Stack gap={8}>
      {arriving > 1 && <ProgressBar label={t('adding')} done={batch.length} total={batch.length + arriving} />}
      <Row gap={12} height={SIZE.row}>
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.frames}
          onContentSizeChange={() => strip.current?.scrollToEnd()}
        >
          {batch.map((draft, index) => (
            <Touchable
              key={draft.id}
              aria-label={`${word('numbered', { number: index + 1 })}, ${word(draft.state)}`}
              onPress={() => review(draft.id)}
              pressedStyle={styles.pressed}
            >
              <DraftThumbnail draft={draft} />
              <View style={styles.mark}>
                <Icon size={12} {...STANDINGS[draft.state]} />
              </View>
            </Touchable>
          ))}
        </ScrollView>
        <Text variant="digits" style={styles.count}>
          {t('count', { count: batch.length, most: RECEIPT_LIMITS.batch })}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  frames: { gap: 8 },
  pressed: { opacity: 0.7 },
  mark: { position: 'absolute', right: 2, bottom: 2, padding: 3, borderRadius: 3, backgroundColor: colors.ground },
  count: { flexShrink: 0 },
}));
