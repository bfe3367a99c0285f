import { LANGUAGE_NAMES } from '@set-defteri/domain/text';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n';
import { useApp } from '../../core/shell';
import { APP_NAME } from '../../core/shell/strings';
import { Button, Divider, Logo, Row, Screen, Stack, Text, useWide } from '../../ui';
import { Pitch } from './pitch';

const DESK_COLUMN = { width: 400, flexShrink: 1, marginHorizontal: 32 };

function Masthead() {
  const { i18n } = useApp();
  const other = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <Row gap={12} style={{ marginTop: 12, marginRight: -8 }}>
      <Logo />
      <Text variant="strong" grow>
        {APP_NAME}
      </Text>
      <Button kind="quiet" label={LANGUAGE_NAMES[other]} onPress={() => void i18n.changeLanguage(other)} />
    </Row>
  );
}

interface GuestScreenProps {
  title: string;
  lead?: string;
  /** A desk always has room for the pitch, and a phone only on the first screen. */
  isFirst?: boolean;
  /** The way to another of these screens, under the form. */
  elsewhere: { question?: string; label: string; onPress: () => void };
  children: ReactNode;
}

/** The screens before signing in. Their fields stand in a real form, which is what a password manager looks for. */
export function GuestScreen({ title, lead, isFirst, elsewhere: { question, ...way }, children }: GuestScreenProps) {
  const wide = useWide();
  return (
    <Screen title={title} layout={wide ? 'page' : 'form'} bare toolbar={<Masthead />}>
      <Row justify="center">
        {wide && (
          <Stack style={DESK_COLUMN}>
            <Pitch />
          </Stack>
        )}
        <Stack gap={24} grow={!wide} style={wide && DESK_COLUMN}>
          {!wide && isFirst && <Pitch />}
          <Stack role="form" gap={16}>
            <Stack gap={4}>
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {lead ? <Text tone="muted">{lead}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <Stack gap={12}>
            <Divider />
            <Row justify="center" wrap>
              {question ? <Text tone="muted">{question}</Text> : null}
              <Button kind="quiet" {...way} />
            </Row>
          </Stack>
        </Stack>
      </Row>
    </Screen>
  );
}
