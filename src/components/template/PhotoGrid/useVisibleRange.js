import { useLocalObservable } from 'mobx-react-lite';

// Wider than DRAW_DISTANCE, so that an ordinary scroll recycles its cells.
const OVERSCAN_ROW_COUNT = 7;

/**
 * Returns the observable range of the list's visible row indexes. Call `update`
 * after each scroll event and each layout.
 */
export function useVisibleRange(listRef) {
  return useLocalObservable(() => ({
    startIndex: 0,
    endIndex: 0,

    update() {
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      this.startIndex = startIndex;
      this.endIndex = endIndex;
    },

    isWithinOverscan(rowIndex) {
      // When the list shrinks above its scroll offset, the range is empty until
      // the next scroll event, although the last rows are already on screen.
      const isEmpty = this.endIndex < this.startIndex;
      return (
        isEmpty ||
        (rowIndex >= this.startIndex - OVERSCAN_ROW_COUNT &&
          rowIndex <= this.endIndex + OVERSCAN_ROW_COUNT)
      );
    },
  }));
}
