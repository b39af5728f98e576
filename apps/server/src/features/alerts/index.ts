export { publishAlerts } from './publish-alerts';
export { broadcastAlert } from './broadcast-alert';
