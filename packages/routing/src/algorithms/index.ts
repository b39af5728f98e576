export { labelComponents, labelStrongComponents, reverseArcs } from './components';
export { findShortestPaths, type ShortestPaths, tracePath } from './dijkstra';
