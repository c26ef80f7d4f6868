import {toPng} from 'html-to-image';

export class BrowserSharing {
  /** Downloads the PNG that a phone would hand to the share sheet. */
  async shareView(viewRef, {width, height, fileName}) {
    const link = document.createElement('a');
    link.href = await toPng(viewRef.current, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    });
    link.download = `${fileName}.png`;
    link.click();
  }
}
