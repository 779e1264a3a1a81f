export {NextEventOffer} from './NextEventOffer';
export {NextEventSheet} from './NextEventSheet';
