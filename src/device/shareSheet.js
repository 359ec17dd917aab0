import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';

export const shareSheet = {
  share: async ({ uri, name, type }) => {
    if (Platform.OS === 'ios') {
      await Share.share({ url: uri }, { subject: name });
    } else {
      // React Native's own Share sends no files on Android.
      await FileShare.open({
        url: uri,
        type,
        subject: name,
        failOnCancel: false,
      });
    }
  },
};
