import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';
import type {TextSharing} from 'services/invitations';

export const textSharing: TextSharing = {
  copyText: text => Clipboard.setString(text),
  async shareText(message) {
    await Share.share({message});
  },
};
