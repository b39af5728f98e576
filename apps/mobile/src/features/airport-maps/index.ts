export { AirportMapButton } from './airport-map-button';
export { AirportMapScreen } from './airport-map-screen';
