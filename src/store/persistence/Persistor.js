import {ignoreError, withTimeout} from '../promises';
import {slicesRead} from '../slices/hydration';
import {showToast} from '../slices/toast';
import {getBackupKey, readSlice} from './readSlice';
import {getStorageKey, STORED_SLICE_NAMES, STORED_SLICES} from './storedSlices';

export const READ_TIMEOUT_MS = 5000;
export const WRITE_TIMEOUT_MS = 10000;
export const WRITE_RETRY_DELAY_MS = 3000;

const WRITE_FAILURE_MESSAGE = "Couldn't save your progress. Trying again…";

/** Reads the stored slices into a Redux store, and writes them back as they change. */
export class Persistor {
  /** Slice name to the value that the storage is known to hold. */
  storedValues = {};
  /** Slice name to the backup entry that goes out with its next write. */
  pendingBackups = {};
  isWriting = false;
  isFailing = false;
  retryTimer = null;

  constructor(store, storage) {
    this.store = store;
    this.storage = storage;
    store.subscribe(() => this.writeChanges());
  }

  /** A slice whose read fails or times out stays unread, and so is never written. */
  async readUnreadSlices() {
    const values = {};
    const {unreadSliceNames} = this.store.getState().hydration;
    await Promise.allSettled(
      unreadSliceNames.map(async name => {
        const {value, backup} = await withTimeout(
          readSlice(this.storage, name, STORED_SLICES[name]),
          READ_TIMEOUT_MS,
        );
        values[name] = value;
        if (backup) {
          this.pendingBackups[name] = backup;
        } else {
          this.storedValues[name] = value;
        }
      }),
    );
    this.store.dispatch(slicesRead(values));
  }

  /** Empties the backup keys in the next write, because they can hold the user's data. */
  clearBackups() {
    for (const name of STORED_SLICE_NAMES) {
      this.pendingBackups[name] = {[getBackupKey(getStorageKey(name))]: ''};
    }
    this.rewriteSlices(STORED_SLICE_NAMES);
  }

  cancelRetry() {
    clearTimeout(this.retryTimer);
  }

  listChangedSlices() {
    const state = this.store.getState();
    const blockedNames = new Set(state.hydration.unreadSliceNames);
    // A match is consumed only in the write that stores its scan.
    if (blockedNames.has('scans')) {
      blockedNames.add('quota');
    }
    return STORED_SLICE_NAMES.filter(
      name =>
        !blockedNames.has(name) && state[name] !== this.storedValues[name],
    );
  }

  async writeChanges() {
    if (this.isWriting || this.listChangedSlices().length === 0) {
      return;
    }
    this.isWriting = true;
    this.cancelRetry();
    // Yields, so that all the actions of one thunk go out in one transaction.
    await Promise.resolve();
    try {
      while (this.listChangedSlices().length > 0) {
        await this.writeSlices(this.listChangedSlices());
      }
      this.isFailing = false;
    } catch {
      this.handleWriteFailure();
    }
    this.isWriting = false;
  }

  async writeSlices(names) {
    const state = this.store.getState();
    const backups = {...this.pendingBackups};
    const entries = {};
    for (const name of names) {
      Object.assign(entries, backups[name]);
      entries[getStorageKey(name)] = JSON.stringify(state[name]);
    }

    const write = this.storage.setMany(entries);
    try {
      await withTimeout(write, WRITE_TIMEOUT_MS);
    } catch (error) {
      // A write that timed out can still complete, over a newer one.
      write.then(() => this.rewriteSlices(names), ignoreError);
      throw error;
    }

    for (const name of names) {
      // After a clearBackups call during the write, the slice needs another write.
      if (this.pendingBackups[name] === backups[name]) {
        this.storedValues[name] = state[name];
        delete this.pendingBackups[name];
      }
    }
  }

  rewriteSlices(names) {
    for (const name of names) {
      delete this.storedValues[name];
    }
    this.writeChanges();
  }

  handleWriteFailure() {
    if (!this.isFailing) {
      this.isFailing = true;
      this.store.dispatch(showToast(WRITE_FAILURE_MESSAGE));
    }
    this.retryTimer = setTimeout(
      () => this.writeChanges(),
      WRITE_RETRY_DELAY_MS,
    );
  }
}
