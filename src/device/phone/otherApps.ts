import { Linking, Share } from 'react-native';

export const openLink = async (url: string): Promise<boolean> => {
  try {
    // The iOS simulator answers false for a call, where a phone would reject.
    return (await Linking.openURL(url)) !== false;
  } catch {
    return false;
  }
};

export const openSettings = (): Promise<void> => Linking.openSettings();

export const share = async (message: string): Promise<void> => {
  await Share.share({ message });
};
