export type BackgroundLocation = object;
