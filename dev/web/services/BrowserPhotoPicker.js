import {Emitter} from '../../fakes/Emitter';

function readPhoto(uri) {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () =>
      resolve({
        status: 'picked',
        photo: {uri, width: image.naturalWidth, height: image.naturalHeight},
      });
    image.onerror = () => resolve({status: 'unreadable'});
    image.src = uri;
  });
}

/** PhotoDialog shows while `isOpen`, and answers through `closePicker`. */
export class BrowserPhotoPicker {
  isCameraDenied = false;
  isOpen = false;
  objectUrls = [];
  emitter = new Emitter();

  subscribe = listener => this.emitter.subscribe(listener);

  async takePhoto() {
    return this.isCameraDenied ? {status: 'denied'} : this.choosePhoto();
  }

  async choosePhoto() {
    const file = await new Promise(resolve => {
      this.resolveFile = resolve;
      this.isOpen = true;
      this.emitter.emit();
    });
    if (!file) {
      return {status: 'cancelled'};
    }
    const uri = URL.createObjectURL(file);
    this.objectUrls.push(uri);
    return readPhoto(uri);
  }

  closePicker(file) {
    this.isOpen = false;
    this.emitter.emit();
    this.resolveFile(file);
  }

  async deleteTemporaryFiles() {
    this.objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  }
}
