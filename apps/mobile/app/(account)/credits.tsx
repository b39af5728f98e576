export { CreditsScreen as default } from '../../src/features/settings';
