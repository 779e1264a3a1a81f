import {Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {ImageSharing} from 'services/types';

const IMAGE_NAME = 'RingTally';

export const imageSharing: ImageSharing = {
  async shareView(viewRef) {
    // On Android, view-shot may write its file to the external cache, which Share's FileProvider does not expose.
    const url = await captureRef(viewRef, {format: 'png', result: 'data-uri'});
    // Without `filename`, iOS shares untyped bytes instead of a file. Android appends the extension.
    const filename = Platform.OS === 'android' ? IMAGE_NAME : `${IMAGE_NAME}.png`;
    await Share.open({
      url,
      filename,
      type: 'image/png',
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
