export * from './conflicts';
export * from './hotel-gaps';
export * from './itinerary';
export * from './leave-plan';
export * from './next-step';
export * from './reminders';
