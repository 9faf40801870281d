// Libraries leave timers running after an unmount, and one that fires after its file ends Jest.
const timers = [];
const start = globalThis.setTimeout;

globalThis.setTimeout = (...args) => {
  const timer = start(...args);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach(clearTimeout));
