import type { ServerFeature } from '../../feature';
import { searchAirportsRoute } from './routes';

export const airportsFeature: ServerFeature = { routes: [searchAirportsRoute] };
