export { ArScreen } from './ar-screen';
