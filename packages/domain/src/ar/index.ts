export * from './camera-pose';
export * from './label-layout';
export * from './projection';
