export { MainTabs as default } from '../../../src/shell/main-tabs';
