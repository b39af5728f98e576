export const POSTCARD_FRAMES = ['airmail', 'classic', 'film', 'vintage'] as const;
export type PostcardFrame = (typeof POSTCARD_FRAMES)[number];

export const POSTCARD_WIDTH_PX = 1800;
export const POSTCARD_ASPECT_RATIO = 10 / 9;

export * from './message-layout';
