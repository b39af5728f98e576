export { findUnfinishedTripPlan, getEarliestEndDate, listTripPlans, type UserTripPlan } from './trip-plans';
