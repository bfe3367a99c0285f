import { Appearance } from 'react-native';
import { Navigation, type Options } from 'react-native-navigation';
import { COLORS } from '../../ui/tokens';

export const UNANIMATED: Options = { animations: { pop: { enabled: false } } };

const GROUND = { light: COLORS.light.ground, dark: COLORS.dark.ground };

const statusBar = (): Options['statusBar'] => ({
  drawBehind: true,
  backgroundColor: 'transparent',
  style: Appearance.getColorScheme() === 'dark' ? 'light' : 'dark',
});

/** Our screens draw their own header and tabs, from edge to edge. */
const screenOptions = (): Options => ({
  topBar: { visible: false },
  statusBar: statusBar(),
  navigationBar: { drawBehind: true, backgroundColor: 'transparent' },
  layout: { backgroundColor: GROUND, componentBackgroundColor: GROUND },
  animations: { setRoot: { waitForRender: true }, push: { waitForRender: true } },
});

/** Keeps the system's bars readable as the phone turns dark or light. Call what it returns at each launch. */
export function followAppearance(topScreenId: () => string | undefined): () => void {
  const applyOptions = () => Navigation.setDefaultOptions(screenOptions());
  Appearance.addChangeListener(() => {
    const screenId = topScreenId();
    applyOptions();
    if (screenId) Navigation.mergeOptions(screenId, { statusBar: statusBar() });
  });
  return applyOptions;
}
