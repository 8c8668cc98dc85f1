import { fireEvent, screen } from '@testing-library/react-native';
import { SEED } from '@windoor/client/testing';
import { renderApp } from '@/test/render-app';
import { server } from '@/test/stand-in';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signIn(identifier) {
  await type('Phone or e-mail', identifier);
  await type('Password', 'any password');
  await press('Sign in');
}

test('a link into the app leads to sign-in, which says what is missing', async () => {
  await renderApp({ at: '/sync' });
  await press('Sign in');
  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
});

test('a salesperson lands on the leads of their store', async () => {
  await renderApp();
  await signIn(SEED.users.salesperson.email);
  expect(await screen.findByText('No leads yet — add one')).toBeOnTheScreen();
});

test('a user with no organisation joins with an invite code', async () => {
  await renderApp({ as: 'newcomer' });
  expect(await screen.findByText('Ask your manufacturer for an invite code')).toBeOnTheScreen();
  await type('Invite code', SEED.inviteCode);
  await press('Join');
  expect(await screen.findByText('No leads yet — add one')).toBeOnTheScreen();
});

test('an unreachable server reads as offline, and what was typed stays', async () => {
  await renderApp();
  server.setOnline(false);
  await signIn(SEED.users.salesperson.email);
  expect(await screen.findByText('Offline — will be available when connected')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(SEED.users.salesperson.email)).toBeOnTheScreen();
});
