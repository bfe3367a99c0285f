import { useState } from 'react';
import { useCommands, useProject, useServices } from '../../../core/services';
import { SettingsForm } from './settings-form';

export default function NewProjectScreen() {
  const { newId } = useServices();
  // Made once, so that saving again after a lost reply cannot make a second project.
  const [{ projectId, membershipId }] = useState(() => ({ projectId: newId(), membershipId: newId() }));
  const { run } = useCommands(projectId);
  const arrived = useProject(projectId) !== undefined;
  return (
    <SettingsForm
      save={(settings) =>
        run(arrived ? { type: 'project.update', settings } : { type: 'project.create', membershipId, settings })
      }
    />
  );
}
