/** CSS for an img or video element that fills its parent View. */
export const mediaStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
