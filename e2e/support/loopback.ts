export { listenOnLoopback } from '../../dev/server/addresses';
