import { control, tap } from './test';

export async function openSettings(page) {
  await tap(page, 'Village', 'tab');
  await tap(page, 'Profile & settings');
}

/** Taps the button that a question offers, where the screen behind it has one of the same name. */
export const answer = (page, button) => tap(page.getByRole('dialog').last(), button);

export async function signOut(page) {
  await openSettings(page);
  await tap(page, 'Sign out');
  await answer(page, 'Sign out');
  await control(page, 'I already have an account').waitFor();
}
