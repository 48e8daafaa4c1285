import { G, Path, Rect } from 'react-native-svg';
import { SceneCanvas } from './SceneCanvas';

const PINE_PATH = 'M0-34 7-20H4L10-8H6L13 4H2V10H-2V4H-13L-6-8H-10L-4-20H-7Z';

export function MountainScene() {
  return (
    <SceneCanvas>
      <Rect width="150" height="210" fill="#3E86D6" />
      <Rect y="34" width="150" height="176" fill="#5C9FE3" />
      <Rect y="62" width="150" height="148" fill="#86BDEE" />
      <Rect y="86" width="150" height="124" fill="#B7DAF5" />
      <Path
        d="M8 36a7 7 0 0 1 8-7 10 10 0 0 1 19-2 8 8 0 0 1 11 9Z"
        fill="#FFFFFF"
      />
      <Path d="M0 104 14 84l22 26 60-48 54 46v50H0Z" fill="#8497BD" />
      <Path d="M0 128 26 88l8 4 20-48 20 34 8-2 44 62v30H0Z" fill="#66739B" />
      <Path d="m54 44 20 34 8-2 44 62v30H62l8-44-14-24 5-22Z" fill="#454F78" />
      <Path d="m54 44-15 36 8-5 4 12 10-9Z" fill="#FFFFFF" />
      <Path d="m54 44 20 34-2 10-6-8-5-2Z" fill="#C9D8F2" />
      <Path d="M0 138q36-14 76 2t74-6v76H0Z" fill="#8DBB4E" />
      <Path d="M0 168q50-26 150-14v56H0Z" fill="#5E9C3E" />
      <Path d="M0 196q70-24 150-10v24H0Z" fill="#3F7D36" />
      <Path
        d="M62 153q-26 10-8 22t-16 35h26q26-26 0-38-14-8 2-19Z"
        fill="#EBD3A0"
      />
      <Path d="M58 141h16v12H58Z" fill="#C8452F" />
      <Path d="m55 142 11-10 11 10Z" fill="#40302E" />
      <Path d="M64 146h4v7h-4Z" fill="#FFE9A8" />
      <G fill="#1E5238">
        <Path d={PINE_PATH} transform="translate(14 178)" />
        <Path d={PINE_PATH} transform="translate(31 160) scale(0.65)" />
        <Path d={PINE_PATH} transform="translate(88 186) scale(0.9)" />
      </G>
    </SceneCanvas>
  );
}
