import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/atoms';
import { useConfirm, useErrorToast, useToast } from '@/components/template';
import { useJourneySuggestionQuery } from '@/services';
import { useIsOffline } from '@/store';
import { createJourney } from '../journeyEdits';

/** Fills the editor with the server's suggestion; only Save stores it. */
export function SuggestionChip({ albumId, hasStops, onChange }) {
  const { t } = useTranslation('albumForm');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const suggestionQuery = useJourneySuggestionQuery(albumId, {
    enabled: false,
  });

  function confirmReplacement() {
    return confirm({
      title: t('suggestion.replaceTitle'),
      message: t('suggestion.replaceMessage'),
      confirmLabel: t('suggestion.replace'),
    });
  }

  async function suggestJourney() {
    const { data: suggestion, error } = await suggestionQuery.refetch();
    if (error) {
      showErrorToast(error);
    } else if (suggestion.stops.length === 0) {
      showToast(t('suggestion.empty'), { isError: true });
    } else if (!hasStops || (await confirmReplacement())) {
      onChange(createJourney(suggestion));
      showToast(t('suggestion.ready', { count: suggestion.stops.length }));
    }
  }

  return (
    <Chip
      isHatched
      icon={Route}
      label={t('suggestion.label')}
      isDisabled={isOffline || suggestionQuery.isFetching}
      onPress={suggestJourney}
    />
  );
}
