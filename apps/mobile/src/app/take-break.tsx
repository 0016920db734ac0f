export { TakeBreakScreen as default } from '../features/take-break/take-break-screen';
