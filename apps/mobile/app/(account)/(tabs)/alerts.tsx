export { AlertFeedScreen as default } from '../../../src/features/alerts';
