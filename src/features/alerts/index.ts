export { AlertsEffect } from './components/AlertsEffect';
