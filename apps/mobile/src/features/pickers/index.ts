export { AirportField, AirportPicker } from './airport-picker';
export { CityField, CityPicker } from './city-picker';
export { CountryPicker } from './country-picker';
export { CurrencyPicker } from './currency-picker';
