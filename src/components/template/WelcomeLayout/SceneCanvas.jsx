import Svg from 'react-native-svg';

/** A 150 × 210 drawing area that covers its print. */
export function SceneCanvas({ children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 150 210"
      preserveAspectRatio="xMidYMid slice"
    >
      {children}
    </Svg>
  );
}
