export { ReorderScreen as default } from '../features/reorder/reorder-screen';
