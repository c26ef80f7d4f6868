import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'tincture';

export function createStorage() {
  // A named store runs setMany as one transaction.
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setMany: valuesByKey => database.setMany(valuesByKey),
  };
}
