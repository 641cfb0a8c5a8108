import { formatPhone, profileSchema, type NotificationToggles } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  Card,
  Column,
  Header,
  HeroCard,
  ListRow,
  Page,
  Row,
  ScrollBody,
  Text,
  Tiles,
  ToggleRow,
} from '../../components';
import { FormError, PhoneField, TextField, useActionForm } from '../../components/forms';
import { useTask } from '../../data/useTask';
import { getPageTile } from '../../navigation/getPageTile';
import type { PageProps } from '../../navigation/routes';
import { useLeaveWarning } from '../../navigation/useLeaveWarning';
import { useActiveRole } from '../../stores/activeRole';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { confirmSignOut } from './confirmSignOut';
import { LanguageSwitch } from './LanguageSwitch';
import { saveProfile } from './saveProfile';

const TRAVELLER_SHORTCUTS = ['Wishlist', 'PriceAlerts', 'Compare', 'Rewards'] as const;
const TOPICS = ['bookings', 'messages', 'priceAlerts'] as const;

function IdentityCard(): ReactNode {
  const { name, role } = useUser();
  return (
    <HeroCard>
      <Row accessible gap="md">
        <Avatar name={name} size={64} isOnForest />
        <Column grow>
          <Text variant="title" color="inverse">
            {name}
          </Text>
          <Text color="onForest">{t(`navigation.roles.${role}`)}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function DetailsCard(): ReactNode {
  const user = useUser();
  const { control, submit, isSubmitting, reset, formState } = useActionForm({
    schema: profileSchema,
    defaultValues: { name: user.name, phone: user.phone ? formatPhone(user.phone) : '' },
    async onSubmit(values) {
      await saveProfile(user.id, profileSchema.parse(values));
      reset(values);
      showToast(t('profile.saved'));
    },
  });
  useLeaveWarning({ isDirty: formState.isDirty, isSubmitSuccessful: false });
  return (
    <Card title={t('verification.details')} icon="person">
      <TextField
        control={control}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('bookingForm.phone')}
        hint={t('profile.phoneHint')}
      />
      <FormError control={control} />
      <Button
        isCompact
        label={t('common.save')}
        isBusy={isSubmitting}
        isDisabled={!formState.isDirty}
        onPress={submit}
      />
    </Card>
  );
}

export function ProfileScreen({ navigation }: PageProps<'Profile'>): ReactNode {
  const user = useUser();
  const isTravelling = useActiveRole() === 'traveller';
  const toggleTask = useTask((changes: Partial<NotificationToggles>) =>
    saveProfile(user.id, { notifications: { ...user.notifications, ...changes } }),
  );
  const signOutTask = useTask(confirmSignOut);
  return (
    <Page>
      <Header title={t('navigation.drawer.Profile.title')} />
      <ScrollBody>
        <IdentityCard />
        {isTravelling && <Tiles columnCount={4} tiles={TRAVELLER_SHORTCUTS.map(getPageTile)} />}
        <DetailsCard />
        <Card title={t('profile.language')} icon="language" gap="xs">
          <LanguageSwitch />
        </Card>
        <Card title={t('profile.notifications')} icon="notifications" gap="xs">
          {TOPICS.map((topic) => (
            <ToggleRow
              key={topic}
              label={t(`profile.topics.${topic}`)}
              isOn={user.notifications[topic]}
              onChange={(isOn) => toggleTask.run({ [topic]: isOn })}
            />
          ))}
          <Text variant="caption">{t('profile.notificationsHint')}</Text>
        </Card>
        <Card>
          <ListRow
            icon="trash"
            tone="grey"
            title={t(user.deletionRequestedAt ? 'deletion.requested' : 'deletion.request')}
            onPress={() => navigation.navigate('Deletion')}
          />
          <ListRow
            icon="log-out"
            tone="red"
            title={t('account.signOut')}
            onPress={signOutTask.run}
          />
        </Card>
      </ScrollBody>
    </Page>
  );
}
