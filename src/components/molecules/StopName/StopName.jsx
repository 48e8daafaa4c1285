import { StopPin } from '@/components/atoms/StopPin/StopPin';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

/** The pin, name and country of the stop at `index`, for a row of a list. */
export function StopName({ stop: { name, country }, index }) {
  const styles = useStyles();

  return (
    <>
      <StopPin text={String(index + 1)} isStart={index === 0} />
      <Text variant="bodyBold" style={styles.name}>
        {name}
        {country && country !== name ? (
          <Text color="textMuted"> {country}</Text>
        ) : null}
      </Text>
    </>
  );
}
