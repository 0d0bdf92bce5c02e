export { type FrameChannels, mapZones, toFrameChannels, toFrames } from './channels';
export { decodeFrames, encodeFrames } from './codec';
export { getSetSpan, type TimeSpan } from './frame-ranges';
