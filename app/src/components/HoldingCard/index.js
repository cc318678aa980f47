export {figuresOf} from './figures';
export {HoldingCard} from './HoldingCard';
export {HoldingSummary} from './HoldingSummary';
