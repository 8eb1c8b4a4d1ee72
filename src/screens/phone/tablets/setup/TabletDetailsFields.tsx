import type { ReactElement } from 'react';

import type { AppForm } from '@/components/form/useAppForm';
import type { TabletDetails } from '@/domain/tablets/schemas';

import { TimezoneField } from './TimezoneField';

export function TabletDetailsFields({ form }: { form: AppForm<TabletDetails> }): ReactElement {
  return (
    <>
      <form.AppField name="recipient_name">
        {(field) => (
          <field.Text
            label="Their name"
            placeholder="What the tablet calls them"
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name="timezone">{() => <TimezoneField />}</form.AppField>
      <form.AppField name="weather_city">
        {(field) => (
          <field.Text
            label="City for the weather (optional)"
            placeholder="For example, Portland, Maine"
            autoCapitalize="words"
          />
        )}
      </form.AppField>
    </>
  );
}
