import type { Notification } from '@set-defteri/domain/notifications';
import type { Route } from '../../core/routes';

type Subject = Pick<Notification, 'event' | 'projectId' | 'subjectId'>;

/** The screen that a notification opens. */
export function destinationOf({ event, projectId, subjectId }: Subject): Route {
  switch (event) {
    case 'invited':
      return { name: 'projects' };
    case 'invitation_accepted':
    case 'invitation_declined':
      return { name: 'team', projectId };
    case 'advance_requested':
    case 'advance_declined':
    case 'hand_over_to_confirm':
      return { name: 'advances', projectId, tab: 'given' };
    case 'advance_approved':
    case 'advance_rejected':
    case 'advance_sent':
      return { name: 'advances', projectId, tab: 'received' };
    case 'advance_cancelled':
      return subjectId ? { name: 'advance', projectId, advanceId: subjectId } : { name: 'advances', projectId };
    case 'expense_rejected':
      return subjectId ? { name: 'expense', projectId, expenseId: subjectId } : { name: 'expenses', projectId };
    case 'report_ready':
    case 'report_failed':
      return { name: 'reports', projectId };
    case 'drive_full':
    case 'drive_disconnected':
    case 'drive_folder_lost':
      return { name: 'settings' };
  }
}
