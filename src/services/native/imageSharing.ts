import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {ImageSharing} from 'services/types';

export const imageSharing: ImageSharing = {
  async shareView(viewRef) {
    // On Android, view-shot may write its file to the external cache, which Share's FileProvider does not expose.
    const url = await captureRef(viewRef, {format: 'png', result: 'data-uri'});
    await Share.open({url, type: 'image/png', useInternalStorage: true, failOnCancel: false});
  },
};
