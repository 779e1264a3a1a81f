export {CloseRingButton} from './CloseRingButton';
export {CloseRingSheet} from './CloseRingSheet';
export {describeCloseBlocker} from './describeCloseBlocker';
