import { MAX_ALBUM_MEMBERS } from '@homeroll/common/limits';
import { AUDIENCES } from '@homeroll/common/schemas/album';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Field,
  PressableField,
  SegmentedControl,
  SheetPresence,
} from '@/components/molecules';
import { useUsersQuery } from '@/services';
import { MemberSheet } from '../MemberSheet/MemberSheet';
import { useSetFields } from '../useSetFields';
import { useStyles } from './styles';

function MembersField({ onPress }) {
  const { t } = useTranslation('albumForm');
  const { field, fieldState } = useController({ name: 'memberIds' });
  const { data: users = [] } = useUsersQuery();
  const memberCount = field.value.length;
  const names = users
    .filter(user => field.value.includes(user.id))
    .map(user => user.displayName)
    .join(', ');

  return (
    <PressableField
      label={t('members.label')}
      icon={Users}
      value={
        memberCount > 0
          ? names || t('members.count', { count: memberCount })
          : ''
      }
      placeholder={t('members.placeholder')}
      error={
        fieldState.error &&
        t(`members.errors.${fieldState.error.type}`, {
          maxCount: MAX_ALBUM_MEMBERS,
        })
      }
      onPress={onPress}
    />
  );
}

export function AudienceField({ onLayout }) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const [audience, memberIds] = useWatch({ name: ['audience', 'memberIds'] });
  const setFields = useSetFields();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setAudience(newAudience) {
    setFields({ audience: newAudience });
    setIsSheetOpen(newAudience === 'members');
  }

  return (
    <>
      <View onLayout={onLayout} style={styles.fields}>
        <Field label={t('audience.label')}>
          <SegmentedControl
            accessibilityLabel={t('audience.label')}
            options={AUDIENCES.map(value => ({
              value,
              label: t(`audience.${value}`),
            }))}
            value={audience}
            onChange={setAudience}
          />
        </Field>
        {audience === 'members' && (
          <MembersField onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      <SheetPresence>
        {isSheetOpen && (
          <MemberSheet
            memberIds={memberIds}
            onChange={newMemberIds => setFields({ memberIds: newMemberIds })}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}
