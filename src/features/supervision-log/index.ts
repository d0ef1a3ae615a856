export { isLogDue } from './infrastructure/isLogDue';
