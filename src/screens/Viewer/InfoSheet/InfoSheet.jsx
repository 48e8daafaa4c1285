import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BottomSheet } from './BottomSheet';
import { SidePanel } from './SidePanel';

/**
 * `children` are mounted only while part of the sheet is open, so that paging
 * creates no map views. `isDimmed` reduces the closed sheet to its handle.
 */
export function InfoSheet({ infoSheet, layout, caption, isDimmed, children }) {
  const { isOpen, progress, startDrag, updateDrag, endDrag } = infoSheet;
  const { isSidePanel } = layout;
  const [isPartlyOpen, setIsPartlyOpen] = useState(false);

  useAnimatedReaction(
    () => progress.get() > 0,
    (hasProgress, hadProgress) => {
      if (hasProgress !== Boolean(hadProgress)) {
        scheduleOnRN(setIsPartlyOpen, hasProgress);
      }
    },
  );

  const drag = Gesture.Pan()
    .onStart(() => startDrag())
    .onUpdate(({ translationX, translationY }) =>
      updateDrag(isSidePanel ? translationX : translationY),
    )
    .onEnd(({ velocityX, velocityY }) =>
      endDrag(isSidePanel ? velocityX : velocityY),
    );

  const isRevealed = isOpen || isPartlyOpen;
  const Container = isSidePanel ? SidePanel : BottomSheet;

  return (
    <Container
      infoSheet={infoSheet}
      layout={layout}
      drag={drag}
      caption={caption}
      isDimmed={isDimmed && !isRevealed}
    >
      {isRevealed && children}
    </Container>
  );
}
