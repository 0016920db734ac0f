export function BackupsRow() {
  return null;
}
