export class FakeSharing {
  sharedImages = [];

  async shareView(viewRef, {width, height, fileName}) {
    this.sharedImages.push({width, height, fileName});
  }
}
