export type ScreenName =
  | 'Welcome'
  | 'ConditionType'
  | 'Diary'
  | 'Insights'
  | 'Reports'
  | 'Settings'
  | 'AttackForm'
  | 'AttackDetail'
  | 'PhotoViewer'
  | 'Day'
  | 'CreatePdf'
  | 'CreateCsv'
  | 'Triggers'
  | 'Medications'
  | 'Backup'
  | 'Restore';

type ActionName =
  | 'save_attack'
  | 'delete_attack'
  | 'quick_log'
  | 'save_check_in'
  | 'create_pdf'
  | 'create_csv'
  | 'create_backup'
  | 'restore_backup';

/** A closed union without a payload, so that an event cannot carry a health value. */
export type AnalyticsEvent = `screen:${ScreenName}` | `action:${ActionName}`;
