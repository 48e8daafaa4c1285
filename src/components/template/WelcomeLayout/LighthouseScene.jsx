import { Path, Rect } from 'react-native-svg';
import { SceneCanvas } from './SceneCanvas';

export function LighthouseScene() {
  return (
    <SceneCanvas>
      <Rect width="150" height="210" fill="#62C3DE" />
      <Rect y="44" width="150" height="166" fill="#8FD7E8" />
      <Rect y="84" width="150" height="126" fill="#C4ECEF" />
      <Path
        d="M112 28a6 6 0 0 1 7-6 9 9 0 0 1 17-1 7 7 0 0 1 9 7ZM52 70a6 6 0 0 1 7-6 8 8 0 0 1 15-1 6 6 0 0 1 8 7Z"
        fill="#FFFFFF"
      />
      <Rect y="116" width="150" height="94" fill="#1679B0" />
      <Rect y="136" width="150" height="74" fill="#1FA0C2" />
      <Path
        d="M56 126h12m-8 20h14m60-22h10"
        stroke="#FFFFFF"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path d="m97 66-6 76h30l-6-76Z" fill="#FFFFFF" />
      <Path
        d="M95.9 80h20.2l1.2 15H94.7Zm-2.4 30h25l1.2 15H92.3Z"
        fill="#DE3F32"
      />
      <Path d="M109 66h6l6 76h-10Z" fill="#22304A" opacity="0.14" />
      <Path d="M99 50h14v13H99Z" fill="#FFD84D" />
      <Path
        d="m96 51 10-11 10 11Zm-3 11h26v5H93Zm12-11h2v12h-2Zm-2 80h6v11h-6Z"
        fill="#22304A"
      />
      <Path d="m70 168 10-22q24-12 70-4v36Z" fill="#6E5A50" />
      <Path d="M78 148q18-16 72-10v14q-40-8-72-4Z" fill="#69A845" />
      <Path d="M0 172q40-8 70-6t80-6v50H0Z" fill="#FFFFFF" />
      <Path d="M0 178q44-8 74-6t76-6v44H0Z" fill="#F4D592" />
      <Path d="M0 204q80-22 150-14v20H0Z" fill="#E3B565" />
      <Path
        d="M122 210q-2-20-12-30m15 30q0-22 5-36m-2 36q5-16 16-24m-24 24q-6-12-16-15m-26 15q0-12-6-20m9 20q1-10 8-16"
        fill="none"
        stroke="#A87424"
        strokeWidth="2"
        strokeLinecap="round"
      />
    </SceneCanvas>
  );
}
