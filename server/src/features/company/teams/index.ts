export { narrowedToTeam, reachOf } from './reach';
