import { findPlaces } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { EmptyState, Header, ListRow, Page, ScrollBody } from '../../components';
import { InputBox } from '../../components/forms';
import type { PageProps } from '../../navigation/routes';

export function PlaceSearchScreen({ navigation }: PageProps<'PlaceSearch'>): ReactNode {
  const [text, setText] = useState('');
  const { regions, routes } = findPlaces(text);
  return (
    <Page>
      <Header title={t('search.title')} />
      <ScrollBody>
        <InputBox
          autoFocus
          icon="search"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
        {routes.map(({ id, name, region }) => (
          <ListRow
            key={id}
            icon="trail-sign"
            title={name}
            subtitle={t(`region.${region}`)}
            onPress={() => navigation.navigate('Browse', { routeId: id })}
          />
        ))}
        {regions.map((region) => (
          <ListRow
            key={region}
            icon="location"
            tone="blue"
            title={t(`region.${region}`)}
            onPress={() => navigation.navigate('Browse', { region })}
          />
        ))}
        {routes.length + regions.length === 0 && (
          <EmptyState
            icon="search"
            title={t('search.noPlaceTitle')}
            message={t('search.noPlaceMessage')}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
