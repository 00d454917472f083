import { screen, userEvent } from '@testing-library/react-native';

/** Goes from the phone number screen to the code screen. */
export async function submitPhone() {
  await userEvent.paste(await screen.findByLabelText('Phone number'), '+82 10 1234 5678');
  for (const checkbox of screen.getAllByRole('checkbox')) await userEvent.press(checkbox);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function submitCode() {
  await userEvent.paste(await screen.findByLabelText('Code'), '123 456');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
