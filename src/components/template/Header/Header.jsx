import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Text } from '@/components/atoms/Text/Text';
import { useSideInsetStyle } from '@/theme';
import { useStyles } from './styles';

/** The title is large without `onBack` and `onClose`. `children` are actions. */
export function Header({ title, onBack, onClose, children }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();
  const isLarge = !onBack && !onClose;

  return (
    <View style={[styles.header, sideInsetStyle]}>
      <View style={[styles.row, isLarge && styles.wrappingRow]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            size={24}
            accessibilityLabel={t('back')}
            onPress={() => onBack()}
            style={styles.leading}
          />
        )}
        {onClose && (
          <IconButton
            icon={X}
            size={24}
            accessibilityLabel={t('close')}
            onPress={() => onClose()}
            style={styles.leading}
          />
        )}
        {title ? (
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'heading'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}
