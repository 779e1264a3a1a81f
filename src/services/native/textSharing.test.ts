import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';
import {textSharing} from './textSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('copies text to the clipboard', () => {
  textSharing.copyText('K7M4QX');
  expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX');
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.dismissedAction});
  await textSharing.shareText('Join us');
  expect(share).toHaveBeenCalledWith({message: 'Join us'});
});
