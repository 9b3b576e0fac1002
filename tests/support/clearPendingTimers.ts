// The app has no shutdown, so its timers, such as autosave, would keep Jest running after the last test of a file.
const timers = new Set()

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name]
  globalThis[name] = (...args) => {
    const timer = startTimer(...args)
    timers.add(timer)
    return timer
  }
}

const clearTimer = clearTimeout
afterAll(() => timers.forEach((timer) => clearTimer(timer)))
