import { useStrings } from '../../core/i18n';
import { SyncBadge, useNavigation, useOpenProject, useSections } from '../../core/shell';
import { Badge, Group, ListRow, Screen, Section } from '../../ui';
import { strings } from './strings';

export default function MoreScreen() {
  const t = useStrings(strings);
  const view = useOpenProject();
  const { push, switchTo } = useNavigation();
  const { further, general } = useSections(view);

  const menu = (sections: typeof general) => (
    <Group>
      {sections.map(({ route, label, icon, count }) => (
        <ListRow
          key={route.name}
          role="link"
          icon={icon}
          title={label}
          trailing={<Badge count={count} tone={route.name === 'attention' ? 'danger' : 'accent'} />}
          chevron
          onPress={() => (route.name === 'projects' ? switchTo(route) : push(route))}
        />
      ))}
    </Group>
  );

  return (
    <Screen title={t('more')} subtitle={view.project.name} layout="form" actions={<SyncBadge />}>
      <Section title={t('thisProject')}>{menu(further)}</Section>
      <Section title={t('yourAccount')}>{menu(general)}</Section>
    </Screen>
  );
}
