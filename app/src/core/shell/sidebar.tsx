import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Divider, Icon, Logo, makeStyles, Row, SIZE, Stack, Text, Touchable } from '../../ui';
import { useStrings } from '../i18n';
import type { RouteName } from '../routes';
import type { ProjectView } from '../services';
import { useNavigation } from './app-context';
import { lineageOf } from './places';
import { useSections, type Section } from './sections';
import { Slot } from './slot';
import { APP_NAME, strings } from './strings';

function Item({ section: { route, label, icon, count }, open }: { section: Section; open: boolean }) {
  const styles = useStyles();
  const { leave, switchTo } = useNavigation();
  return (
    <Touchable
      role="link"
      aria-current={open ? 'page' : undefined}
      onPress={() => leave(() => switchTo(route))}
      style={[styles.item, open && styles.open]}
      pressedStyle={open && styles.open}
    >
      <Icon icon={icon} tone={open ? 'accent' : 'muted'} />
      <Text variant={open ? 'strong' : 'body'} tone={open ? 'accent' : 'text'} grow>
        {label}
      </Text>
      {route.name === 'scan' && <Slot name="scanBadge" props={{ projectId: route.projectId }} />}
      <Badge count={count} tone={route.name === 'attention' ? 'danger' : 'accent'} />
    </Touchable>
  );
}

export function Sidebar({ view, open }: { view: ProjectView | undefined; open: RouteName }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const { tabs, further, general } = useSections(view);
  const listed: RouteName[] = [...tabs, ...further, ...general].map(({ route }) => route.name);
  const marked = lineageOf(open)
    // An owner reaches statements through Team, and everyone reaches their drafts through Scan.
    .flatMap((name): RouteName[] => (name === 'statement' ? [name, 'team'] : [name === 'scanReview' ? 'scan' : name]))
    .find((name) => listed.includes(name));
  const draw = (section: Section) => (
    <Item key={section.route.name} section={section} open={section.route.name === marked} />
  );

  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={12} style={styles.brand}>
          <Logo />
          <Stack grow>
            <Text variant="strong">{APP_NAME}</Text>
            {view && (
              <Text variant="caption" lines={1}>
                {view.project.name}
              </Text>
            )}
          </Stack>
        </Row>
        {view && (
          <>
            <Stack>{tabs.map(draw)}</Stack>
            <Divider />
            <Stack style={styles.stretch}>{further.map(draw)}</Stack>
            <Divider />
          </>
        )}
        <Stack>{general.map(draw)}</Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: 6, width: SIZE.sidebar - 1, paddingHorizontal: 12, paddingBottom: 12 },
  brand: { minHeight: 84, paddingHorizontal: 8 },
  stretch: { flexGrow: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: SIZE.target,
    paddingHorizontal: 12,
    borderRadius: SIZE.radius,
  },
  open: { backgroundColor: colors.wash },
}));
