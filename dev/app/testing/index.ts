export { FAULTS, startFakeGateway } from './fake-gateway';
export { createTestApp } from './test-app';
export { fillFields, pressButton, selectOption } from './user-actions';
