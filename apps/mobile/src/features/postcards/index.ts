export { EntryPostcardScreen, PostcardScreen } from './postcard-screen';
