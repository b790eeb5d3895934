import { type ReactElement, useState } from 'react';

import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { type ArchivableItem, ArchivableList } from '../../src/components/settings/ArchivableList';
import { MedicationSheet } from '../../src/components/settings/MedicationSheet';
import { listMedications } from '../../src/data/medications';
import type { Medication } from '../../src/domain/medication';
import { capitalizeText } from '../../src/domain/text';
import { useAction } from '../../src/hooks/useAction';
import { useDateFormatter } from '../../src/hooks/useEnvironment';
import { useQuery } from '../../src/hooks/useQuery';
import { useServices } from '../../src/hooks/useServices';
import { toggleMedicationArchived } from '../../src/services/medications';

export function MedicationsScreen(): ReactElement {
  const services = useServices();
  const query = useQuery(listMedications);
  const { formatDay } = useDateFormatter();
  const [sheet, setSheet] = useState<{ medication?: Medication } | null>(null);
  const archiveAction = useAction(
    (medication: Medication) => toggleMedicationArchived(services, medication),
    "Couldn't update the medication.",
  );

  function createItem(medication: Medication): ArchivableItem {
    const { dose, startDay, stopDay } = medication;
    const dates = [
      startDay !== null && `from ${formatDay(startDay, 'dayMonthYear')}`,
      stopDay !== null && `until ${formatDay(stopDay, 'dayMonthYear')}`,
    ];
    const details = [dose, capitalizeText(dates.filter(Boolean).join(' '))];
    return {
      id: medication.id,
      title: medication.name,
      description: details.filter(Boolean).join(' · ') || undefined,
      isArchived: !medication.active,
      onEdit: () => setSheet({ medication }),
      onToggleArchived: () => archiveAction.run(medication),
    };
  }

  return (
    <Screen
      header={<NavigationBar title="Medications" />}
      footer={<Button label="Add medication" icon="add" onPress={() => setSheet({})} />}
    >
      <QueryView query={query} subject="your medications" skeletonHeights={[140]}>
        {(medications) =>
          medications.length === 0 ? (
            <EmptyState
              icon="medkit-outline"
              title="No medications yet"
              message="Add what you take, and you can pick it with one tap when you log an attack."
            />
          ) : (
            <ArchivableList items={medications.map(createItem)} />
          )
        }
      </QueryView>
      {sheet && (
        <MedicationSheet medication={sheet.medication} hasDates onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
