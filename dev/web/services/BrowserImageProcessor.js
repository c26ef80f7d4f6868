const SLOW_DECODE_MS = 3000;

export class BrowserImageProcessor {
  isSlow = false;

  /** The browser applies the EXIF orientation and converts to sRGB. */
  async downscalePhoto(photo, maxSide) {
    if (this.isSlow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_DECODE_MS));
    }
    const scale = Math.min(1, maxSide / Math.max(photo.width, photo.height));
    const width = Math.max(1, Math.round(photo.width * scale));
    const height = Math.max(1, Math.round(photo.height * scale));
    const response = await fetch(photo.uri);
    const bitmap = await createImageBitmap(await response.blob());

    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const context = canvas.getContext('2d', {willReadFrequently: true});
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const pixels = context.getImageData(0, 0, width, height).data;
    return {uri: canvas.toDataURL('image/jpeg'), width, height, pixels};
  }
}
