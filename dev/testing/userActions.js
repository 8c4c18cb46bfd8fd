import { screen, userEvent } from '@testing-library/react-native';

export const pressControl = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export async function pressSettingsRow(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}
