import {
  counted,
  daysUntilDue,
  type Action,
  type ActionStatus,
  type ActionStep,
  type CalendarDay,
} from '@racetrack/domain';
import type { ColourToken, Tone } from '@/theme/tokens';
import { showDay } from '@/utils/format';

export const STATUS_TONES: Record<ActionStatus, Tone> = {
  open: 'neutral',
  accepted: 'info',
  in_progress: 'info',
  completed: 'good',
  verified: 'good',
  declined: 'poor',
};

const STEP_WORDS: Record<ActionStatus, string> = {
  open: 'Created',
  accepted: 'Accepted',
  in_progress: 'Started',
  completed: 'Completed',
  verified: 'Verified',
  declined: 'Declined',
};

export function stepWord({ history }: Action, step: ActionStep): string {
  const isReopening =
    step.status === 'in_progress' && history[history.indexOf(step) - 1]?.status === 'completed';
  return isReopening ? 'Reopened' : STEP_WORDS[step.status];
}

const SOON_DAYS = 2;

/** The due date as a word and a colour, while there is work left to do. */
export function dueWords(action: Action, today: CalendarDay): { text: string; tone: ColourToken } | null {
  const days = daysUntilDue(action, today);
  if (days === null || !action.dueOn) return null;
  if (days < 0) return { text: `${counted(-days, 'day')} overdue`, tone: 'failed' };
  if (days > SOON_DAYS) return { text: `Due ${showDay(action.dueOn)}`, tone: 'soft' };
  return { text: `Due ${['today', 'tomorrow'][days] ?? `in ${counted(days, 'day')}`}`, tone: 'monitor' };
}
