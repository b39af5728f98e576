export { EditProfileScreen as default } from '../../../src/features/settings';
