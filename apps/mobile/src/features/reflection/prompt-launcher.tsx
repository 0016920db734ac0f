export function PromptLauncher() {
  return null;
}
