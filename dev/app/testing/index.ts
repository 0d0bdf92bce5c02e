export { expectOnScreen, expectText } from './expect-on-screen';
export { FAULTS, startFakeGateway } from './fake-gateway';
export { freezeDate, FROZEN_TIME } from './freeze-date';
export { createTestApp } from './test-app';
export { fillFields, pressButton, selectOption } from './user-actions';
