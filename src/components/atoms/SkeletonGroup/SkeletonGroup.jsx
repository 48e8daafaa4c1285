import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Holds Skeletons, which screen readers then read as one loading indicator. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}
