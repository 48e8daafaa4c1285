import { Circle, G, Path, Rect } from 'react-native-svg';
import { SceneCanvas } from './SceneCanvas';

/** A family holding hands on a jetty at sunset. */
export function SunsetScene() {
  return (
    <SceneCanvas>
      <Rect width="150" height="210" fill="#6B3F8F" />
      <Path d="M0 22q40-8 76 0t74-2v190H0Z" fill="#B04A8B" />
      <Path d="M0 46q36 6 74-1t76 2v163H0Z" fill="#EA6070" />
      <Path d="M0 70q44-7 80 0t70-1v141H0Z" fill="#FB8F55" />
      <Rect y="96" width="150" height="114" fill="#FFBB5C" />
      <Circle cx="75" cy="116" r="50" fill="#FFD27A" opacity="0.55" />
      <Circle cx="75" cy="116" r="38" fill="#FFF0B8" />
      <Path
        d="M104 34q5-5 9 1 4-6 9-2M121 48q4-4 7 1 3-5 7-2M22 56q4-4 7 1 3-5 7-2"
        fill="none"
        stroke="#2B1B3D"
        strokeWidth="1.6"
        strokeLinecap="round"
      />
      <Path
        d="M0 110q12-6 22 6l16 16H0Zm150-4q-16 0-24 14l-14 12h38Z"
        fill="#8E4478"
      />
      <Rect y="131" width="150" height="79" fill="#E0707A" />
      <Rect y="152" width="150" height="58" fill="#A2528C" />
      <Rect y="180" width="150" height="30" fill="#5F3C84" />
      <Path
        d="M40 135h70M48 142h56M42 149h62M56 174h40M50 183h26m8 0h14M62 192h28M69 201h12"
        stroke="#FFD98A"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <G fill="#2B1B3D">
        <Path d="M0 160h124v6h-5v22h-5v-22H31v22h-5v-22H0Z" />
        <Circle cx="52" cy="106" r="5.5" />
        <Path d="M45 118q0-5 7-5t7 5l-1 20-1 22h-4l-1-19-1 19h-4l-1-22Z" />
        <Circle cx="75" cy="129" r="4.5" />
        <Path d="M71 137q0-3 4-3t4 3v23h-3l-1-10-1 10h-3Z" />
        <Circle cx="98" cy="109" r="5.2" />
        <Path d="M101 105q7 2 5 12l-5-6Z" />
        <Path d="M92 120q0-5 6-5t6 5l-1 9 5 17h-6l-1 14h-2.5l-.5-14-.5 14H95l-1-14h-6l5-17Z" />
      </G>
      <Path
        d="m58 117 7 16 7 4m21-17-8 13-7 4M46 117l-3 19m60-17 5 16"
        fill="none"
        stroke="#2B1B3D"
        strokeWidth="3"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SceneCanvas>
  );
}
