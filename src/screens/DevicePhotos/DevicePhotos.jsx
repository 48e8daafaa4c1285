export function DevicePhotosScreen() {
  return null;
}
