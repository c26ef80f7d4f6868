import {getCurrentVersion, getStorageKey} from './storedSlices';

export function getBackupKey(key) {
  return `${key}.backup`;
}

function getDefaultValue({reducer}) {
  return reducer(undefined, {type: 'persistence/getDefaultValue'});
}

function parseValue(text, version, {schema, migrations = []}) {
  return schema.parse(
    migrations
      .slice(version - 1)
      .reduce((value, migrate) => migrate(value), JSON.parse(text)),
  );
}

/**
 * Reads the newest stored version of a slice and resolves `{value, backup}`.
 * Invalid text gives the default value, and `backup` maps a backup key to that
 * text. Rejects if the storage does.
 */
export async function readSlice(storage, name, definition) {
  for (let version = getCurrentVersion(definition); version >= 1; version--) {
    const key = getStorageKey(name, version);
    const text = await storage.getItem(key);
    if (text !== null) {
      try {
        return {value: parseValue(text, version, definition), backup: null};
      } catch {
        return {
          value: getDefaultValue(definition),
          backup: {[getBackupKey(key)]: text},
        };
      }
    }
  }
  return {value: getDefaultValue(definition), backup: null};
}
