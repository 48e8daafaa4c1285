export function ServerInfoScreen() {
  return null;
}
