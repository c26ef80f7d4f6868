export class FakeNotifier {
  isPermissionGranted = true;
  scheduledTimes = [];

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async schedule(times) {
    this.scheduledTimes = times;
  }

  async cancel() {
    this.scheduledTimes = [];
  }
}
