/** Wraps an async function so that each call starts after the previous one has settled. */
export function serializeCalls(asyncFunction) {
  let previousCall = Promise.resolve();
  return (...args) => {
    const startCall = () => asyncFunction(...args);
    previousCall = previousCall.then(startCall, startCall);
    return previousCall;
  };
}
