import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  setString: async text => Clipboard.setString(text),
};
