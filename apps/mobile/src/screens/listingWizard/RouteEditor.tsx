import { LISTING_LIMITS, parseAltitude, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { Card, Column, IconButton, Pill, Row, SplitRow, useIsLargeText } from '../../components';
import { TextField } from '../../components/forms';
import { AscentCard } from '../ascent/AscentCard';

export function RouteEditor({ control }: { control: Control<ListingFormValues> }): ReactNode {
  const { fields, insert, remove } = useFieldArray({ control, name: 'route' });
  const route = useWatch({ control, name: 'route' });
  const altitudeWidth = useIsLargeText() ? '100%' : '36%';
  const validDays = route.flatMap(({ place, sleepAltitudeM: text }) => {
    const sleepAltitudeM = parseAltitude(text);
    return sleepAltitudeM === null ? [] : { place, sleepAltitudeM };
  });
  return (
    <>
      <Card title={t('listings.route')} icon="footsteps">
        {fields.map(({ id, ...initialDay }, index) => {
          const number = index + 1;
          return (
            <Column key={id}>
              <Row gap="xxs">
                <Pill label={t('listings.day', { number })} />
                <Column grow />
                <IconButton
                  icon="add-circle-outline"
                  color="primary"
                  label={t('wizard.addDayAfter', { number })}
                  isDisabled={fields.length >= LISTING_LIMITS.days}
                  onPress={() => insert(number, route[index] ?? initialDay)}
                />
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('wizard.removeDay', { number })}
                  isDisabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              </Row>
              <SplitRow
                align="flex-start"
                accessory={
                  <Column style={{ width: altitudeWidth }}>
                    <TextField
                      control={control}
                      name={`route.${index}.sleepAltitudeM`}
                      label={t('wizard.altitude')}
                      inputMode="numeric"
                    />
                  </Column>
                }
              >
                <TextField
                  control={control}
                  name={`route.${index}.place`}
                  label={t('wizard.sleepAt')}
                  autoCapitalize="words"
                />
              </SplitRow>
            </Column>
          );
        })}
      </Card>
      {validDays.length === route.length && <AscentCard route={validDays} />}
    </>
  );
}
