import path from 'node:path';

export const MAX_BYTECODE_BYTES = 4_000_000;

/** Returns one message per violated release rule. `sourcePaths` are relative to the project root. */
export function findBundleErrors({sourcePaths, bytecodeBytes}) {
  const errors = sourcePaths
    .filter(sourcePath => sourcePath.startsWith(`dev${path.sep}`))
    .map(sourcePath => `bundle must not contain ${sourcePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${bytecodeBytes}`,
    );
  }
  return errors;
}
