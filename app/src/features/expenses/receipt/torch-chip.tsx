import Flashlight from 'lucide-react-native/icons/flashlight';
import { useStrings } from '../../../core/i18n';
import { Chip } from '../../../ui';
import { strings } from './strings';

export function TorchChip({ lit, onChange }: { lit: boolean; onChange: (lit: boolean) => void }) {
  const t = useStrings(strings);
  return (
    <Chip
      role="switch"
      aria-checked={lit}
      selected={lit}
      icon={Flashlight}
      label={t('torch')}
      onPress={() => onChange(!lit)}
    />
  );
}
