export { PromptSheet as default } from '../../features/reflection/prompt-sheet';
