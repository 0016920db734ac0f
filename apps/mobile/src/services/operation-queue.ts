/** Returns a function that runs each `operation` after the previous one has resolved or rejected. */
export function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
