const WRITE_METHODS = {
  keyValueStore: ['setItem', 'removeItem'],
  fileSystem: ['writeBytes', 'appendBytes', 'copyFile', 'moveEntry', 'deleteEntry'],
}

/**
 * Makes each write of `services` reject if `shouldFail` returns true for its index. A failing write of bytes stores
 * half of them. Returns a function that ends the injection and returns the number of attempted writes.
 */
export function injectWriteFaults(services, shouldFail) {
  let writeCount = 0
  const spies = Object.entries(WRITE_METHODS).flatMap(([serviceName, methodNames]) =>
    methodNames.map((methodName) => {
      const write = services[serviceName][methodName]
      return jest.spyOn(services[serviceName], methodName).mockImplementation(async (target, value) => {
        if (!shouldFail(writeCount++)) return write(target, value)
        if (ArrayBuffer.isView(value)) await write(target, value.subarray(0, value.length / 2))
        throw new Error(`EIO: injected failure of ${methodName}`)
      })
    }),
  )
  return () => {
    spies.forEach((spy) => spy.mockRestore())
    return writeCount
  }
}
