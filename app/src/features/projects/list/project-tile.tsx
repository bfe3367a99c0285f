import { useStrings } from '../../../core/i18n';
import type { ProjectView } from '../../../core/services';
import { useNavigation } from '../../../core/shell';
import { Panes, Row, Stack, Text, Touchable, useWide } from '../../../ui';
import { BudgetGauge } from '../budget-gauge';
import { StatusTag } from '../status-tag';
import { strings } from '../strings';

export function ProjectTile({ view }: { view: ProjectView }) {
  const t = useStrings(strings);
  const { switchTo } = useNavigation();
  const space = useWide() ? 24 : 16;
  const { project, me } = view;
  return (
    <Touchable role="link" onPress={() => switchTo({ name: 'home', projectId: project.id })}>
      <Stack pad={space}>
        <Panes gap={space}>
          <Stack gap={8}>
            <Text variant="title" lines={2}>
              {project.name}
            </Text>
            <Row gap={8} wrap>
              <StatusTag view={view} />
              <Text variant="caption">{t(me.role)}</Text>
            </Row>
          </Stack>
          <BudgetGauge view={view} />
        </Panes>
      </Stack>
    </Touchable>
  );
}
