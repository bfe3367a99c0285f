import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, makeStyles, Text, Touchable } from '../../ui';
import { useStrings } from '../i18n';
import type { RouteName } from '../routes';
import type { ProjectView } from '../services';
import { useNavigation } from './app-context';
import { SECTION_ICONS, useSections, type Section } from './sections';
import { Slot } from './slot';
import { strings } from './strings';

/** The screens that show the tabs. Scan is a tab too, but takes the whole screen. */
export const TAB_SCREENS: RouteName[] = ['home', 'expenses', 'advances', 'more'];

function Tab({ section: { route, label, icon, count }, open }: { section: Section; open: boolean }) {
  const styles = useStyles();
  const { leave, switchTo } = useNavigation();
  const tone = open ? 'accent' : 'muted';
  return (
    <Touchable
      role="link"
      aria-current={open ? 'page' : undefined}
      onPress={() => leave(() => switchTo(route))}
      style={styles.tab}
    >
      {open && <View style={styles.marker} />}
      <Icon icon={icon} size={22} tone={tone} />
      <Text variant="small" tone={tone} lines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

function Shutter({ section: { route, label }, projectId }: { section: Section; projectId: string }) {
  const styles = useStyles();
  const { push } = useNavigation();
  return (
    <Touchable role="link" aria-label={label} onPress={() => push(route)} style={styles.tab}>
      <View style={styles.ring}>
        <View style={styles.release}>
          <Icon icon={SECTION_ICONS.scan} tone="onAccent" />
        </View>
      </View>
      <View style={[styles.badge, styles.shutterBadge]}>
        <Slot name="scanBadge" props={{ projectId }} />
      </View>
    </Touchable>
  );
}

export function TabBar({ view, open }: { view: ProjectView; open: RouteName }) {
  const t = useStrings(strings);
  const { bottom, left, right } = useSafeAreaInsets();
  const { tabs, further, general } = useSections(view);
  const projectId = view.project.id;
  const count = [...further, ...general].reduce((sum, section) => sum + section.count, 0);
  const more: Section = { route: { name: 'more', projectId }, label: t('more'), icon: SECTION_ICONS.more, count };
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[useStyles().bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {[...tabs, more].map((section) =>
        section.route.name === 'scan' ? (
          <Shutter key={section.route.name} section={section} projectId={projectId} />
        ) : (
          <Tab key={section.route.name} section={section} open={section.route.name === open} />
        ),
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 62 },
  marker: { position: 'absolute', top: -1, width: 24, height: 2, backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 8 },
  shutterBadge: { marginLeft: 16 },
  ring: { padding: 3, borderWidth: 1.5, borderColor: colors.text, borderRadius: 26 },
  release: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
    backgroundColor: colors.accent,
  },
}));
