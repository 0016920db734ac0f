export { CodeScreen as default } from '../features/account/code-screen';
