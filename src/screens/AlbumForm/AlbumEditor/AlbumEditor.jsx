import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/atoms';
import { Columns, ErrorMessage } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useCreateAlbumMutation, useUpdateAlbumMutation } from '@/services';
import { useIsOffline } from '@/store';
import { useWindowLayout } from '@/theme';
import { getErrorMessage } from '@/utils/errors';
import {
  albumFormSchema,
  getChangedFields,
  getFormValues,
} from '../albumFormValues';
import { AudienceField } from '../AudienceField/AudienceField';
import { DatesField } from '../DatesField/DatesField';
import { JourneyEditor } from '../JourneyEditor/JourneyEditor';
import { JourneyPreview } from '../JourneyPreview/JourneyPreview';
import { NameField } from '../NameField/NameField';
import { PlaceField } from '../PlaceField/PlaceField';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';
import { useStyles } from './styles';

// Fits the title and the longest translation of Save at fontScale 1.
const SAVE_LABEL_MIN_WIDTH = 360;

/** Edits `album`, or creates one without it. */
export function AlbumEditor({ album }) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { width, fontScale, hasTwoColumns } = useWindowLayout();
  const isSaveLabelHidden = width < SAVE_LABEL_MIN_WIDTH * fontScale;
  const scrollRef = useAnimatedRef();
  const audienceOffsetYRef = useRef(0);
  const isNew = album === undefined;
  const createMutation = useCreateAlbumMutation();
  const updateMutation = useUpdateAlbumMutation(album?.id);
  const mutation = isNew ? createMutation : updateMutation;
  const savedAlbumId = mutation.data?.id;
  const [initialValues] = useState(() => getFormValues(album));
  const form = useForm({
    resolver: zodResolver(albumFormSchema),
    defaultValues: initialValues,
  });

  useUnsavedChangesGuard(form.formState.isDirty && !savedAlbumId);

  // An effect, so that the confirmation is off before the screen is removed.
  useEffect(() => {
    if (savedAlbumId && isNew) {
      navigation.replace('Album', { albumId: savedAlbumId });
    } else if (savedAlbumId) {
      navigation.goBack();
    }
  }, [savedAlbumId, isNew, navigation]);

  function saveAlbum(fields) {
    Keyboard.dismiss();
    mutation.mutate(isNew ? fields : getChangedFields(fields, initialValues));
  }

  function scrollToFirstError({ title, placeName }) {
    const y = title || placeName ? 0 : audienceOffsetYRef.current;
    scrollRef.current.scrollTo({ y });
  }

  return (
    <Screen
      isScrollable
      hasColumns
      scrollRef={scrollRef}
      header={
        <Header
          title={t(isNew ? 'newTitle' : 'editTitle')}
          onClose={navigation.goBack}
        >
          <Button
            variant="primary"
            isCompact
            icon={isSaveLabelHidden ? Check : undefined}
            label={t('common:save')}
            isLabelHidden={isSaveLabelHidden}
            isBusy={mutation.isPending || mutation.isSuccess}
            isDisabled={isOffline}
            onPress={form.handleSubmit(saveAlbum, scrollToFirstError)}
          />
        </Header>
      }
      footer={
        mutation.error && (
          <ErrorMessage
            message={t('saveFailed')}
            advice={getErrorMessage(t, mutation.error)}
            style={styles.saveError}
          />
        )
      }
    >
      <FormProvider {...form}>
        <Columns
          left={
            <>
              <NameField autoFocus={isNew} />
              <PlaceField />
              <DatesField defaultStartDate={album?.startDate} />
              <AudienceField
                onLayout={({ nativeEvent }) => {
                  audienceOffsetYRef.current = nativeEvent.layout.y;
                }}
              />
              {hasTwoColumns && <JourneyPreview />}
            </>
          }
          right={<JourneyEditor album={album} scrollRef={scrollRef} />}
        />
      </FormProvider>
    </Screen>
  );
}
