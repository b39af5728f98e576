export * from './incident';
export * from './itinerary';
export * from './location';
export * from './replies';
export * from './travellers';
