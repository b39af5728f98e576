export { DocumentListScreen as default } from '../../../src/features/documents';
