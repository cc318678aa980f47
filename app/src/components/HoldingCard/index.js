export {HoldingCard} from './HoldingCard';
export {HoldingSummary} from './HoldingSummary';
