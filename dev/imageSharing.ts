import {toPng} from 'html-to-image';
import type {ImageSharing} from 'services/types';

const PIXEL_RATIO = 3;

function showShareSheet(imageUrl: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'image-share-sheet';
  dialog.ariaLabel = 'Share sheet';
  const image = Object.assign(new Image(), {src: imageUrl, alt: 'Shared image'});
  const doneButton = Object.assign(document.createElement('button'), {
    textContent: 'Done',
    onclick: () => dialog.close(),
  });
  dialog.append(image, doneButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    }),
  );
}

/** Renders the view to a PNG, as view-shot does, and shows it in a mock share sheet. */
export const imageSharing: ImageSharing = {
  async shareView(viewRef) {
    // In react-native-web, a View's ref is its DOM element.
    const element = viewRef.current as unknown as HTMLElement;
    await showShareSheet(await toPng(element, {pixelRatio: PIXEL_RATIO}));
  },
};
