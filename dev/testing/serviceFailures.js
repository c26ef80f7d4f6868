export const createPendingPromise = () => new Promise(() => {});

export const createRejectedPromise = () =>
  Promise.reject(new Error('Injected failure'));

/** Rows for `test.each`: a description and a replacement for a service method. */
export const SERVICE_FAILURES = [
  ['rejects', createRejectedPromise],
  ['hangs', createPendingPromise],
];

export const resolveAfter = (delayMs, value) =>
  new Promise(resolve => setTimeout(() => resolve(value), delayMs));

export function delayMethod(service, methodName, delayMs) {
  const callMethod = service[methodName].bind(service);
  service[methodName] = (...parameters) =>
    resolveAfter(delayMs).then(() => callMethod(...parameters));
}
