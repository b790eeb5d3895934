import type { ReactElement } from 'react';

import { APPEARANCES } from '../../domain/settings';
import { TEMPERATURE_UNITS } from '../../domain/temperature';
import { capitalizeText } from '../../domain/text';
import { WEEKDAYS } from '../../domain/time/calendar';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';

export function DisplayRows(): ReactElement {
  const { formatWeekday } = useDateFormatter();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ChoiceRow
        icon="contrast-outline"
        label="Appearance"
        values={APPEARANCES}
        columnCount={3}
        selectedValue={useSetting('appearance')}
        getLabel={capitalizeText}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
      <ChoiceRow
        icon="thermometer-outline"
        label="Temperature unit"
        values={TEMPERATURE_UNITS}
        columnCount={2}
        selectedValue={useSetting('unit')}
        getLabel={(unit) => `°${unit}`}
        onSelect={(unit) => updateSettings({ unit })}
      />
      <ChoiceRow
        icon="calendar-outline"
        label="Week starts on"
        values={WEEKDAYS}
        columnCount={2}
        selectedValue={useSetting('weekStart')}
        getLabel={formatWeekday}
        onSelect={(weekStart) => updateSettings({ weekStart })}
      />
    </>
  );
}
