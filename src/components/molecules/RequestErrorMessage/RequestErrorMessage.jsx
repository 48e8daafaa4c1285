import { useTranslation } from 'react-i18next';
import { getErrorAdvice, getErrorMessage } from '@/utils/errors';
import { ErrorMessage } from '../ErrorMessage/ErrorMessage';

/** Shows the user's text and advice for the code of `error`. */
export function RequestErrorMessage({ error }) {
  const { t } = useTranslation();

  return (
    <ErrorMessage
      message={getErrorMessage(t, error)}
      advice={getErrorAdvice(t, error)}
    />
  );
}
