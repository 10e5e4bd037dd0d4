/** Returns a function that starts each operation once the previous one has settled. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve()

  return function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation)
    lastOperation = result
    return result
  }
}
