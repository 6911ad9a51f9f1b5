import { conditionSections } from './condition-sections';
import { actionSection, findingSection, gripSection, incidentSection, walkSection } from './event-sections';
import { CSV_ONLY, type ReportScope, type ReportSection } from './scope';

/** Every section but the audit trail, which is not among the records. */
export function recordSections(scope: ReportScope): ReportSection[] {
  const others = [walkSection, findingSection, actionSection, incidentSection, gripSection];
  return [...conditionSections(scope), ...others.map((section) => section(scope))];
}

export function csvHeadings({ columns }: ReportSection): string[] {
  return columns.map((heading) => heading.replace(CSV_ONLY, ''));
}
