import { derivedId, type Work } from '../commands/work';
import { gripSegments } from '../grip';
import type { GripPoint, GripSurvey } from '../records/types';

/** Readings are found by an id that follows from their survey's. */
export function readingsIdOf(surveyId: string): string {
  return derivedId(`readings ${surveyId}`);
}

export function addSurvey(
  work: Work,
  fields: Pick<GripSurvey, 'surveyedOn' | 'provider'>,
  points: GripPoint[],
): GripSurvey {
  const survey = work.insert('gripSurvey', {
    ...work.identify('survey'),
    ...fields,
    pointCount: points.length,
    segments: gripSegments(points, work.circuit.lengthM),
    ...work.authored(),
  });
  const { id: surveyId, circuitId } = survey;
  work.insert('gripReadings', { id: readingsIdOf(surveyId), circuitId, surveyId, points });
  return survey;
}
