import { fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/data';
import { openSettings } from '@/platform/settings';
import { renderApp } from '@/test/render-app';

jest.mock('@/platform/settings', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

it('goes on drawing when the camera is denied, and links to settings', async () => {
  await renderApp({ as: 'salesperson', at: `/draw?leadId=${newId()}` });
  fireEvent.press(await screen.findByText('Take photo'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  fireEvent(screen.getByTestId('canvas'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 300 } },
  });
  fireEvent.press(screen.getByText('2 columns'));
  expect(screen.getByLabelText('Pane 2: Fixed, 750 × 1500')).toBeTruthy();
});

it('says so when the quote to draw in does not exist', async () => {
  await renderApp({ as: 'salesperson', at: `/draw?quoteId=${newId()}` });
  expect(await screen.findByText('Try again')).toBeTruthy();
});
