export { IssueAlertScreen as default } from '../../../src/features/team';
