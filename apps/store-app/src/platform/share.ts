import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Opens the share sheet. expo-sharing takes only files, and a desktop browser has no sheet. */
export async function shareLink(url: string, message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await copyText(url);
    return 'copied';
  }
  await Share.share({ message: `${message}\n${url}` });
  return 'shared';
}
