import { screen, userEvent, within } from '@testing-library/react-native';
import { happen } from './render-app';

/** Presses a button, or whatever has `role`, and waits for all that follows. */
export async function press(name, role = 'button', scope = screen) {
  await userEvent.press(await scope.findByRole(role, { name }));
  await happen();
}

/** `group` tells two options of the same name apart. */
export const choose = (name, group) => press(name, 'radio', group ? within(screen.getByLabelText(group)) : screen);

export const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
