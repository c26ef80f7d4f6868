import {SYNTHETIC_PHOTOS} from './syntheticPhotos';

export class FakePhotoPicker {
  nextResult = {status: 'picked', photo: SYNTHETIC_PHOTOS.beach};
  isCameraDenied = false;
  cleanupCount = 0;

  async takePhoto() {
    return this.isCameraDenied ? {status: 'denied'} : this.nextResult;
  }

  async choosePhoto() {
    return this.nextResult;
  }

  async deleteTemporaryFiles() {
    this.cleanupCount += 1;
  }
}
