import { type ReactElement, useState } from 'react';

import { Button } from '../../src/components/common/Button';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { type ArchivableItem, ArchivableList } from '../../src/components/settings/ArchivableList';
import { TriggerSheet } from '../../src/components/settings/TriggerSheet';
import { listTriggers } from '../../src/data/triggers';
import type { Trigger } from '../../src/domain/trigger';
import { useAction } from '../../src/hooks/useAction';
import { useQuery } from '../../src/hooks/useQuery';
import { useServices } from '../../src/hooks/useServices';
import { saveTrigger } from '../../src/services/triggers';

export function TriggersScreen(): ReactElement {
  const services = useServices();
  const query = useQuery(listTriggers);
  const [sheet, setSheet] = useState<{ trigger?: Trigger } | null>(null);
  const archiveAction = useAction(
    (trigger: Trigger) => saveTrigger(services, { ...trigger, archived: !trigger.archived }),
    "Couldn't update the trigger.",
  );

  function createItem(trigger: Trigger): ArchivableItem {
    return {
      id: trigger.id,
      title: trigger.label,
      description: trigger.builtIn ? undefined : 'Added by you',
      isArchived: trigger.archived,
      onEdit: trigger.builtIn ? undefined : () => setSheet({ trigger }),
      onToggleArchived: () => archiveAction.run(trigger),
    };
  }

  return (
    <Screen
      header={<NavigationBar title="Triggers" />}
      footer={<Button label="Add trigger" icon="add" onPress={() => setSheet({})} />}
    >
      <QueryView query={query} subject="your triggers" skeletonHeights={[480]}>
        {(triggers) => <ArchivableList items={triggers.map(createItem)} />}
      </QueryView>
      {sheet && (
        <TriggerSheet
          rename={sheet.trigger && { trigger: sheet.trigger, allTriggers: query.data ?? [] }}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
