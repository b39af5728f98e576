export type ViewCapture = object;
