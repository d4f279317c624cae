import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { clipboard } from '@/infrastructure/clipboard';
import { haptics } from '@/infrastructure/haptics';
import { printer } from '@/infrastructure/printer';
import { sharer } from '@/infrastructure/sharer';

// Each result below is what that library's native source returns.
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const coded = (code) => Object.assign(new Error(code), { code });

test('the clipboard gives its text, or nothing when it is empty or refused', async () => {
  Clipboard.getStringAsync
    .mockResolvedValueOnce('24x3')
    .mockResolvedValueOnce('')
    .mockRejectedValueOnce(coded('ERR_NO_PERMISSION'));
  expect([await clipboard.read(), await clipboard.read(), await clipboard.read()]).toEqual(['24x3', '', '']);
});

test('a print has margins, and cancelling it on iOS is no error', async () => {
  Print.printAsync.mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'));
  await expect(printer.print('<p>')).resolves.toBeUndefined();
  expect(Print.printAsync).toHaveBeenCalledWith({
    html: '<p>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('a print that fails is an error', async () => {
  Print.printAsync.mockRejectedValueOnce(coded('ERR_PDF_NOT_RENDERED'));
  await expect(printer.print('<p>')).rejects.toThrow('ERR_PDF_NOT_RENDERED');
});

test.each([
  ['iOS', '/tmp/ReactNative/a.png', 'file:///tmp/ReactNative/a.png'],
  ['Android', 'file:///data/cache/a.png', 'file:///data/cache/a.png'],
])('a capture on %s is shared as a PNG file', async (_, captured, url) => {
  captureRef.mockResolvedValueOnce(captured);
  await sharer.shareImage({}, 'Porch');
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
    url,
    expect.objectContaining({ mimeType: 'image/png', dialogTitle: 'Porch' }),
  );
});

test('haptics ask for a light tap and a warning, and a phone without them is no error', async () => {
  Haptics.impactAsync.mockRejectedValue(coded('ERR_UNAVAILABLE'));
  Haptics.notificationAsync.mockRejectedValue(coded('ERR_UNAVAILABLE'));
  haptics.light();
  haptics.warning();
  await new Promise((resolve) => setTimeout(resolve));
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});
