import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../core/i18n';
import { IconButton } from './button';
import { useHost } from './host';
import { Row, Stack } from './layout';
import { Outlet } from './overlays/outlet';
import { strings } from './strings';
import { Text } from './text';
import { makeStyles, useScheme, useWide } from './theme';
import { SIZE } from './tokens';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At the header's end: icon buttons on a phone, and any button on a desk. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /**
   * `page` and `form` scroll, in a wide or a narrow column, with 24 px between children.
   * `list` and `full` leave scrolling to the children, in the page's column or from edge to edge.
   */
  layout?: 'page' | 'form' | 'list' | 'full';
  /** No header, and the content in the middle. It must then hold the screen's first heading itself. */
  bare?: boolean;
  /** Pinned under the header: tabs, search, filters. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard: the main action. */
  footer?: ReactNode;
  /** Asks before leaving. Moves that the screen itself makes are never questioned. */
  unsaved?: boolean;
  children?: ReactNode;
}

function Header({ title, subtitle, actions }: HeaderProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const wide = useWide();
  const { goBack } = useHost();
  return (
    <Row gap={4} style={wide ? styles.wideHeader : styles.header}>
      {goBack && (
        <View style={styles.back}>
          <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />
        </View>
      )}
      <Stack grow>
        <Text variant="title" heading={1} lines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" lines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap={wide ? 8 : 0} style={!wide && styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

/** A hairline parts the content from the header once it slides under it. */
function Scroller(props: ScrollViewProps) {
  const styles = useStyles();
  const { scrolls } = useHost();
  const [scrolled, setScrolled] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: scrolls.get('page') ?? 0, animated: false });
  }, [scrolls]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrolls.set('page', contentOffset.y);
        setScrolled(contentOffset.y > 8);
      }}
      style={[styles.scroller, scrolled && styles.scrolled]}
      {...props}
    />
  );
}

/** The root of every screen. */
export function Screen({ layout = 'page', bare, toolbar, footer, unsaved, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const wide = useWide();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const { active, aboveTabs, setTitle, guardLeaving } = useHost();

  useEffect(() => setTitle(header.title), [setTitle, header.title]);
  useEffect(() => (unsaved && active ? guardLeaving() : undefined), [unsaved, active, guardLeaving]);

  const gutter = wide ? SIZE.wideGutter : SIZE.gutter;
  const maxWidth = layout === 'full' ? undefined : (layout === 'form' ? SIZE.form : SIZE.page) + 2 * gutter;
  const column = [styles.column, { maxWidth, paddingHorizontal: gutter }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
    >
      {active && <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />}
      <Stack grow style={safeArea}>
        <View style={column}>
          {!bare && <Header {...header} />}
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        </View>
        <Stack grow>
          {layout === 'page' || layout === 'form' ? (
            <Scroller contentContainerStyle={[column, styles.content, bare && styles.middle]}>{children}</Scroller>
          ) : (
            <Stack grow style={layout === 'list' && wide && column}>
              {children}
            </Stack>
          )}
          {active && <Outlet />}
        </Stack>
        {footer && (
          <View style={styles.footer}>
            <Stack gap={8} style={column}>
              {footer}
            </Stack>
          </View>
        )}
      </Stack>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 64, paddingVertical: 8 },
  wideHeader: { minHeight: 84, paddingVertical: 16 },
  // Icons line up with the gutter, and their targets reach into it.
  back: { marginLeft: -12 },
  actions: { marginRight: -8 },
  toolbar: { gap: 8, paddingBottom: 12 },
  scroller: { borderTopWidth: 1, borderColor: 'transparent', outlineColor: colors.accent, outlineOffset: -2 },
  scrolled: { borderColor: colors.line },
  content: { flexGrow: 1, gap: 24, paddingTop: 8, paddingBottom: 32 },
  middle: { justifyContent: 'center', paddingTop: 32 },
  footer: { paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line },
}));
