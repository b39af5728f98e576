import type { AppFeature } from '../../services';
import { VisaBadge, VisaRowBadge } from './visa-badges';

export { VisaScreen } from './visa-screen';

export const visasFeature: AppFeature = { slots: { tripBadge: VisaBadge, tripRowBadge: VisaRowBadge } };
