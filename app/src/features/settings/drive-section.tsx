import {
  disconnectDrive,
  finishDriveConnection,
  getDriveStatus,
  startDriveConnection,
} from '@set-defteri/domain/drive';
import { getServices } from '@set-defteri/domain/services';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Folder from 'lucide-react-native/icons/folder';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useStrings, useWording } from '../../core/i18n';
import { useAccount, useEndpoint, useEndpointMutation, useServices } from '../../core/services';
import { useNavigation, usePorts } from '../../core/shell';
import { Banner, Button, Group, ListRow, Section, Tag, useFeedback } from '../../ui';
import { strings } from './strings';

const TAGS = {
  off: { tone: 'muted', icon: Minus },
  disconnected: { tone: 'muted', icon: Minus },
  connected: { tone: 'good', icon: Check },
  full: { tone: 'warning', icon: TriangleAlert },
} as const;

/** Redeems, once, the handle that Google's consent page came back with, and takes it out of the address. */
function useReturnFromGoogle(handle: string | undefined) {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useEndpointMutation(finishDriveConnection, [getDriveStatus]);
  const redeemed = useRef<string>(undefined);
  useEffect(() => {
    if (!handle || handle === redeemed.current) return;
    redeemed.current = handle;
    mutate({ body: { handle } });
    navigation.replace({ name: 'settings' });
  }, [handle, mutate, navigation]);
  return { isPending, error };
}

export function DriveSection({ handle }: { handle?: string }) {
  const t = useStrings(strings);
  const word = useWording();
  const { api } = useServices();
  const { links } = usePorts();
  const { confirm } = useFeedback();
  const returning = useReturnFromGoogle(handle);
  const disconnection = useEndpointMutation(disconnectDrive, [getDriveStatus]);

  const offered = useEndpoint(getServices).data?.drive;
  const status = useEndpoint(getDriveStatus, undefined, { enabled: offered === true }).data;
  const lastKnown = useAccount()?.driveConnected ? 'connected' : 'disconnected';
  const state = offered === false ? 'off' : (status?.state ?? lastKnown);

  async function connect() {
    const { url } = await api.call(startDriveConnection, {
      body: { from: Platform.OS === 'web' ? 'browser' : 'phone' },
    });
    await links.open(url);
  }

  async function disconnect() {
    const question = { title: t('disconnectTitle'), message: t('disconnectMessage'), action: t('disconnect') };
    if (await confirm(question)) await disconnection.mutateAsync();
  }

  return (
    <Section title={t('backup')} hint={state === 'off' ? word('drive_off') : t('driveHint')}>
      <Group>
        <ListRow
          icon={CloudUpload}
          title={t('drive')}
          detail={status?.account ?? undefined}
          trailing={<Tag label={t(`drive_${state}`)} {...TAGS[state]} />}
        />
        {status?.folders.map(({ projectId, projectName, url }) => (
          <ListRow
            key={projectId}
            icon={Folder}
            title={projectName}
            detail={t('openFolder')}
            chevron
            onPress={() => links.open(url)}
          />
        ))}
      </Group>
      {returning.error && <Banner tone="danger" message={word(returning.error)} />}
      {state === 'full' && <Banner tone="warning" message={t('driveFull')} />}
      {state === 'disconnected' && <Button label={t('connect')} busy={returning.isPending} onPress={connect} />}
      {(state === 'connected' || state === 'full') && <Button label={t('disconnect')} onPress={disconnect} />}
    </Section>
  );
}
