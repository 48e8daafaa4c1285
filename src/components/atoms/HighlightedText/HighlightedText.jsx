import { splitAtMatch } from '@/utils/textMatch';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** A ListRow title that marks the occurrence of `query` in `text`. */
export function HighlightedText({ text, query }) {
  const styles = useStyles();
  const parts = splitAtMatch(text, query);

  if (!parts?.match) {
    return text;
  }
  return (
    <>
      {parts.before}
      <Text variant="bodyBold" color="onPrimary" style={styles.match}>
        {parts.match}
      </Text>
      {parts.after}
    </>
  );
}
