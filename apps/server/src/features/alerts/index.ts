export { type NewAlert, publishAlerts } from './publish-alerts';
