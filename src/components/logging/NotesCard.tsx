import { type ReactElement, useState } from 'react';

import { validateNotes } from '../../domain/logging/validation';
import { useAnswer } from '../../hooks/logging/useAttackForm';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

export function NotesCard(): ReactElement {
  const [notes, setNotes] = useAnswer('notes');
  const [initialNotes] = useState(notes);
  // No maxLength, which would silently truncate pasted text.
  return (
    <Card title="Notes">
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        placeholder="What were you doing?"
        defaultValue={initialNotes}
        errorMessage={validateNotes(notes)}
        onChangeText={setNotes}
      />
    </Card>
  );
}
