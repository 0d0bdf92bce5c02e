export { expectOnScreen } from './expect-on-screen';
export { FAULTS, startFakeGateway } from './fake-gateway';
export { createTestApp } from './test-app';
export { fillFields, pressButton, selectOption } from './user-actions';
