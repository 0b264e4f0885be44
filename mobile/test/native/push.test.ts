const development = __DEV__;

afterEach(() => {
  Object.assign(globalThis, { __DEV__: development, firePush: undefined });
});

test.each([
  ['development', true, 'function'],
  ['release', false, 'undefined'],
])("the push test hook in a phone's %s build", (_, __DEV__, hook) => {
  Object.assign(globalThis, { __DEV__ });
  jest.isolateModules(() => require('@/platform/push'));
  expect(typeof globalThis.firePush).toBe(hook);
});
