import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/theme';
import { computeLayout } from './layout';

export function useViewerLayout() {
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const [toolbarHeight, setToolbarHeight] = useState(insets.top);

  const layout = useMemo(
    () => computeLayout({ width, height, insets, toolbarHeight }),
    [width, height, insets, toolbarHeight],
  );

  return {
    layout,
    onToolbarLayout: ({ nativeEvent }) =>
      setToolbarHeight(nativeEvent.layout.height),
  };
}
