export { AssistantScreen as default } from '../features/assistant/chat/assistant-screen';
