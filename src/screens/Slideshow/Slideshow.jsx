export function SlideshowScreen() {
  return null;
}
