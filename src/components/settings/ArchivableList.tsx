import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export interface ArchivableItem {
  id: string;
  title: string;
  description?: string;
  isArchived: boolean;
  onEdit?: () => void;
  onToggleArchived: () => void;
}

function ItemRows({ items }: { items: readonly ArchivableItem[] }): ReactElement {
  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={item.title}
          description={item.description}
          actionIcon="pencil-outline"
          onPress={item.onEdit}
          trailing={
            <IconButton
              label={`${item.isArchived ? 'Unarchive' : 'Archive'} ${item.title}`}
              icon={item.isArchived ? 'arrow-undo-outline' : 'archive-outline'}
              onPress={item.onToggleArchived}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

/** The items in use, followed by the archived ones. */
export function ArchivableList({ items }: { items: readonly ArchivableItem[] }): ReactElement {
  const activeItems = items.filter((item) => !item.isArchived);
  const archivedItems = items.filter((item) => item.isArchived);
  return (
    <>
      <AppText variant="small" color="textSecondary">
        Archive what you no longer need. It leaves the log form and stays on your past attacks.
      </AppText>
      {activeItems.length > 0 && <ItemRows items={activeItems} />}
      {archivedItems.length > 0 && (
        <>
          <SectionHeader title="Archived" />
          <ItemRows items={archivedItems} />
        </>
      )}
    </>
  );
}
