export { IncidentScreen } from './incident/incident-screen';
export { EditAlertScreen, IssueAlertScreen } from './incident-form/incident-form-screens';
export { MemberScreen } from './members/member-screen';
export { TeamScreen } from './team-screen';
export { UploadDocumentScreen } from './upload/upload-screen';
