import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Header } from '@/components/template';
import { usePlatform } from '@/store';

/** The Header of a page without a route. Android's back button calls `onBack`. */
export function PageHeader({ title, onBack }) {
  const { backButton } = usePlatform();

  useFocusEffect(
    useCallback(
      () =>
        backButton.subscribe(() => {
          onBack();
          return true;
        }),
      [backButton, onBack],
    ),
  );

  return <Header title={title} onBack={onBack} />;
}
